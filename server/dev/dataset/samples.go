package dataset

// Sample describes a valid call. In its text, {user} is the calling visitor, {brewery} one that they
// have not stamped, and {new} and {code} are unique to the call.
type Sample struct {
	// ArrangeSQL runs first. It can select from calls, which has a row for each request.
	ArrangeSQL []string
	PathValue  string
	Query      string
	Body       string
	File       []byte
	// IsOwned marks a PathValue that no other visitor may use.
	IsOwned bool
	// IsByNewUser makes the call as the user that insertUser creates.
	IsByNewUser bool
	// MaxRequestCount limits one batch of an operation that is slow or that fills a quota.
	MaxRequestCount int
}

const (
	shippingAddress = `{"line1": "1 Main St", "line2": "Apt 2", "city": "Waco", "state": "TX", "zip": "76701"}`
	staffCode       = "ABCDEFGHJKMNPQRS"
	hours           = `{"fri": [{"open": "16:00", "close": "02:00"}]}`
	period          = `"startsAt": "2098-01-01T18:00:00Z", "endsAt": "2098-01-02T18:00:00Z"`
	breweryFields   = `"name": "Yaupon {userIndex}", "address": "1 Main St", "city": "Waco", "zip": "76701", "lat": {lat}, "lng": {lng},
		"region": "Central Texas", "timeZone": "America/Chicago", "hours": ` + hours + `, "description": "Lagers", "phone": "5125550100",
		"websiteUrl": "https://example.com", "photoUrl": "", "isMember": true, "archived": false`
	dealFields  = `"breweryId": "{brewery}", "title": "Free tour", "terms": "Saturdays", "perUserLimit": 1, ` + period
	eventFields = `"title": "Fest", "description": "Music", "kind": "brewery", "breweryId": "{brewery}", "venue": "The yard", "lat": {lat},
		"lng": {lng}, "region": "Central Texas", "timeZone": "America/Chicago", "ticketUrl": "https://example.com", "photoUrl": "", ` + period
	badgeFields = `"name": "Rambler", "description": "A long way", "threshold": 999, "iconUrl": "", "archived": true`
	prizeFields = `"title": "Cap", "description": "Cotton", "costPoints": 50, "fulfilment": "pickup", "pickupBreweryId": "{brewery}",
		"variants": ["Red"], "photoUrl": "", "active": true`
	trailFields = `"name": "Sunday", "description": "A loop", "breweryIds": ["{brewery}"]`

	insertUser = `, new_users AS (
			INSERT INTO users (id, email, password_hash, display_name, birth_year_confirmed, referral_code, created_at)
			SELECT new_id, new_id || '@example.com', '{passwordHash}', 'Noah', true, 'NN' || code, now() FROM calls
		)
		INSERT INTO sessions (id, user_id, issued_token_hash, expires_at) SELECT new_id, new_id, sha256(new_id::text::bytea), 'infinity' FROM calls`
	insertReset = `INSERT INTO password_resets (user_id, requested_at, code_hash, expires_at, sent_at, request_count, window_ends_at)
		SELECT new_id, now(), '{resetCodeHash}', now() + interval '30 minutes', now(), 1, now() FROM calls`
	insertCheckIn = `INSERT INTO check_ins (id, user_id, brewery_id, is_new_stamp, points_awarded, captured_at, created_at)
		SELECT new_id, user_id, brewery_id, false, 0, now(), now() FROM calls`
	insertOrder = `INSERT INTO prize_orders (id, user_id, prize_id, prize_title, cost_points, status, shipping_name, shipping_address, created_at)
		SELECT new_id, user_id, dataset_id('prize', 0), 'Prize 0', 1, 'pending', 'Rosa', '` + shippingAddress + `', now() FROM calls`
	insertDealUse = `, codes AS (INSERT INTO counter_codes SELECT code FROM calls)
		INSERT INTO deal_uses (id, deal_id, user_id, code, issued_at, expires_at)
		SELECT new_id, dataset_id('deal', 0), user_id, code, now(), now() + interval '10 minutes' FROM calls`
	insertSupportRequest = `INSERT INTO support_requests (id, user_id, email, topic, message, app_version, created_at)
		SELECT new_id, user_id, user_id || '@example.com', 'other', 'Hello', '1.0.0', now() FROM calls`
	insertReview    = `INSERT INTO stamp_reviews (id, user_id, brewery_id, captured_at, created_at) SELECT new_id, user_id, brewery_id, now(), now() FROM calls`
	insertBadge     = `INSERT INTO badges (id, name, threshold, archived) SELECT new_id, 'Rambler', 999, true FROM calls`
	insertStaffCode = `INSERT INTO staff_codes VALUES (dataset_id('brewery', 0), '` + staffCode + `') ON CONFLICT (brewery_id) DO UPDATE SET code = excluded.code`
	insertTrail     = `INSERT INTO trails (id, user_id, name, created_at, updated_at) SELECT new_id, user_id, 'Sunday', now(), now() FROM calls`
	insertDraft     = `INSERT INTO trails (id, name, created_at, updated_at) SELECT new_id, 'Draft', now(), now() FROM calls`
	deleteDrafts    = `DELETE FROM trails WHERE user_id IS NULL AND NOT is_published`

	slowRequestCount = 16
)

// samples has an entry for each operation with a path parameter or a body, by operation ID.
var samples = map[string]Sample{
	"register":             {Body: `{"email": "{new}@example.com", "password": "{password}", "displayName": "Noah", "birthYearConfirmed": true, "referralCode": ""}`, MaxRequestCount: slowRequestCount},
	"logIn":                {Body: `{"email": "{user}@example.com", "password": "{password}"}`, MaxRequestCount: slowRequestCount},
	"refreshSession":       {Body: `{"refreshToken": "{user}"}`},
	"logOut":               {ArrangeSQL: []string{insertUser}, Body: `{"refreshToken": "{new}"}`},
	"requestPasswordReset": {ArrangeSQL: []string{insertUser}, Body: `{"email": "{new}@example.com"}`},
	"confirmPasswordReset": {ArrangeSQL: []string{insertUser, insertReset}, Body: `{"email": "{new}@example.com", "code": "` + resetCode + `", "password": "{password}"}`, MaxRequestCount: slowRequestCount},
	"changePassword":       {Body: `{"currentPassword": "{password}", "newPassword": "{password}"}`, MaxRequestCount: slowRequestCount},
	"updateMe":             {Body: `{"displayName": "Rosa", "avatarUrl": "/media/{user}", "showOnLeaderboard": true}`},
	"deleteMe":             {ArrangeSQL: []string{insertUser}, IsByNewUser: true, Body: `{"password": "{password}"}`, MaxRequestCount: slowRequestCount},

	"createCheckIn":      {Body: `{"id": "{new}", "breweryId": "{brewery}", "lat": {lat}, "lng": {lng}, "accuracyM": 10, "capturedAt": "{now}", "sentAt": "{now}", "note": "Great patio", "isLocationMocked": false}`},
	"attachCheckInPhoto": {ArrangeSQL: []string{insertCheckIn}, PathValue: "{new}", IsOwned: true, Body: `{"photoUrl": "/media/{user}"}`},
	"deleteCheckIn":      {ArrangeSQL: []string{insertCheckIn}, PathValue: "{new}", IsOwned: true},
	"requestStampReview": {Body: `{"id": "{new}", "breweryId": "{brewery}", "capturedAt": "{now}", "sentAt": "{now}", "message": "The pin is off", "fix": {"lat": {lat}, "lng": {lng}, "accuracyM": 10, "isMocked": false}}`},
	"uploadMedia":        {File: EncodePhoto(64, 48), MaxRequestCount: slowRequestCount},
	// Its users replace PathValue with an uploaded image's ID.
	"getMedia": {PathValue: "{new}", Query: "?size=small"},

	"addSavedBrewery":    {PathValue: "{brewery}"},
	"removeSavedBrewery": {PathValue: "{brewery}"},
	"createTrail":        {Body: `{"id": "{new}", ` + trailFields + `}`},
	"updateTrail":        {PathValue: "{user}", IsOwned: true, Body: `{` + trailFields + `}`},
	"deleteTrail":        {ArrangeSQL: []string{insertTrail}, PathValue: "{new}", IsOwned: true},

	"redeemPrize":   {PathValue: BuildID("prize", 0).String(), Body: `{"id": "{new}", "shippingName": "Rosa", "shippingAddress": ` + shippingAddress + `, "expectedCostPoints": 1}`},
	"cancelOrder":   {ArrangeSQL: []string{insertOrder}, PathValue: "{new}", IsOwned: true},
	"issueDealCode": {PathValue: BuildID("deal", 0).String()},
	"getDealUse":    {ArrangeSQL: []string{insertDealUse}, PathValue: "{new}", IsOwned: true},

	"markNotificationsRead": {Body: `{"createdUntil": "{now}"}`},
	"updatePushSetting":     {Body: `{"kind": "deal", "isEnabled": false}`},
	"registerPushToken":     {Body: `{"token": "{new}"}`},
	"createSupportRequest":  {Body: `{"id": "{new}", "email": "{user}@example.com", "topic": "other", "message": "Hello", "appVersion": "1.0.0"}`},
	"getSupportRequest":     {ArrangeSQL: []string{insertSupportRequest}, PathValue: "{new}", IsOwned: true},

	"joinStaff":          {ArrangeSQL: []string{insertUser, insertStaffCode}, IsByNewUser: true, Body: `{"code": "` + staffCode + `"}`},
	"lookUpCode":         {ArrangeSQL: []string{insertDealUse}, Body: `{"code": "{code}"}`},
	"confirmCode":        {ArrangeSQL: []string{insertDealUse}, Body: `{"code": "{code}", "id": "{new}"}`},
	"updateStaffBrewery": {Body: `{"hours": ` + hours + `, "description": "Lagers", "photoUrl": ""}`},

	"createBrewery":     {Body: `{"id": "{new}", ` + breweryFields + `}`},
	"updateBrewery":     {PathValue: "{brewery}", Body: `{` + breweryFields + `}`},
	"getStaffCode":      {PathValue: "{brewery}"},
	"replaceStaffCode":  {PathValue: "{brewery}"},
	"previewMemberList": {File: []byte("Name,City,Lat,Lng\nSotol,Marfa,30.31,-104.02\n"), MaxRequestCount: slowRequestCount},
	"importMemberList":  {File: []byte("Name,City,Lat,Lng\nSotol,Marfa,30.31,-104.02\n"), MaxRequestCount: slowRequestCount},
	"exportReport":      {PathValue: "visits", MaxRequestCount: 3},

	"createBadge":      {Body: `{"id": "{new}", ` + badgeFields + `}`},
	"updateBadge":      {ArrangeSQL: []string{insertBadge}, PathValue: "{new}", Body: `{` + badgeFields + `}`},
	"createDeal":       {Body: `{"id": "{new}", ` + dealFields + `}`},
	"updateDeal":       {PathValue: BuildID("deal", 1).String(), Body: `{` + dealFields + `}`},
	"setDealArchived":  {PathValue: BuildID("deal", 1).String(), Body: `{"archived": false}`},
	"createEvent":      {Body: `{"id": "{new}", ` + eventFields + `}`},
	"updateEvent":      {PathValue: BuildID("event", 0).String(), Body: `{` + eventFields + `}`},
	"setEventArchived": {PathValue: BuildID("event", 0).String(), Body: `{"archived": false}`},
	"createPrize":      {Body: `{"id": "{new}", "stock": 5, ` + prizeFields + `}`},
	"updatePrize":      {PathValue: BuildID("prize", 2).String(), Body: `{` + prizeFields + `}`},

	"createFeaturedTrail": {ArrangeSQL: []string{deleteDrafts}, Body: `{"id": "{new}", ` + trailFields + `}`, MaxRequestCount: slowRequestCount},
	"updateFeaturedTrail": {ArrangeSQL: []string{insertDraft}, PathValue: "{new}", Body: `{"isPublished": false, ` + trailFields + `}`},
	"deleteFeaturedTrail": {ArrangeSQL: []string{insertDraft}, PathValue: "{new}"},

	"searchUsers":           {Query: "?search=Visitor+{userIndex}"},
	"getUserRecord":         {PathValue: "{user}"},
	"listUserLedgerEntries": {PathValue: "{user}"},
	"updateUser":            {ArrangeSQL: []string{insertUser}, PathValue: "{new}", Body: `{"role": "staff", "staffBreweryId": "{brewery}", "isExcludedFromLeaderboard": true, "shouldResetDisplayName": true, "shouldResetAvatar": true}`},
	"adjustPoints":          {PathValue: "{user}", Body: `{"id": "{new}", "delta": 5, "note": "Festival volunteer"}`},
	"shipOrder":             {ArrangeSQL: []string{insertOrder}, PathValue: "{new}", Body: `{"trackingNumber": "9400"}`},
	"decideStampReview":     {ArrangeSQL: []string{insertReview}, PathValue: "{new}", Body: `{"isApproved": true}`},
	"setSupportStatus":      {ArrangeSQL: []string{insertSupportRequest}, PathValue: "{new}", Body: `{"status": "closed"}`},
	"createSupportReply":    {ArrangeSQL: []string{insertSupportRequest}, PathValue: "{new}", Body: `{"id": "{new}", "message": "Done", "closesRequest": true}`},
}
