package webpage

// Notice is a document in plain text.
type Notice struct {
	Summary  string
	Sections []Section
}

// Section is one titled part of a Notice.
type Section struct {
	Title      string
	Paragraphs []string
}

// PrivacyNotice is the only copy of the text. The web page and the app both show it.
var PrivacyNotice = Notice{
	Summary: "Brewery Check is run by the brewers’ association. We keep what your passport needs and nothing more. No ads, no tracking, and we never sell your data.",
	Sections: []Section{
		{Title: "What we keep", Paragraphs: []string{
			"Your email, display name and optional photo, a scrambled form of your password, who invited you, and that you confirmed you are 21 or older.",
			"Your check-ins with their notes and photos, and your stamps, badges, points, trails, saved breweries, deals, prize orders, notifications and support requests. If we ship you a prize, we keep the name and address you give us.",
		}},
		{Title: "Your location", Paragraphs: []string{
			"The app reads your location only while you are using it. Nearby breweries are sorted on your phone.",
			"Your position reaches us only with a check-in or when you ask us to review a missed stamp. We use it to confirm the visit and to spot cheating.",
		}},
		{Title: "Who can see it", Paragraphs: []string{
			"Other visitors see your display name, photo and points on the leaderboard, unless you hide yourself in Profile. They see a check-in only if you share it.",
			"Brewery staff see your display name when they confirm your code. Association admins can see your account and activity so they can help you and send your prizes.",
		}},
		{Title: "Other companies", Paragraphs: []string{
			"If the app runs into an error, it may send a report to Sentry. Reports never include your password or precise location.",
			"Street maps come from Apple or Google, which receive the area you are viewing. Our email provider handles the messages we send you, and a carrier gets your address when we ship a prize.",
		}},
		{Title: "Deleting your account", Paragraphs: []string{
			"You can delete your account at any time, in Profile or on our website. That erases your email, name, photos, notes, positions, trails, addresses and support requests, and cancels open prize orders.",
			"We keep records of points, visits and prizes with no name or contact details, so our totals stay correct.",
		}},
		{Title: "Questions", Paragraphs: []string{
			"Write to us from Support in Profile, or from Get help on the sign-in screen.",
		}},
	},
}
