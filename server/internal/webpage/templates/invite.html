{{template "pageStart" .}}
<p>A friend wants you along. Visit independent Texas breweries, collect a stamp at each one, and earn points for prizes.</p>
<p class="code">Your invite code <strong>{{.Content}}</strong></p>
<a class="button" href="brewerycheck://invite/{{.Content}}">Open the app</a>
<p class="hint">No app yet? Get Brewery Check from the App Store or Google Play, then come back here or enter the code when you create your account. For adults 21 and older.</p>
{{template "pageEnd" .}}
