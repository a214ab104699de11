{{template "pageStart" .}}
<p class="summary">{{.Content.Summary}}</p>
{{range .Content.Sections}}
<h2>{{.Title}}</h2>
{{range .Paragraphs}}<p>{{.}}</p>{{end}}
{{end}}
{{template "pageEnd" .}}
