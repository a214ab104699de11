{{template "pageStart" .}}
<p>{{.Content}}</p>
{{template "pageEnd" .}}
