{{define "pageStart" -}}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="#07393D">
  <meta name="description" content="Your passport to Texas craft beer. Visit, stamp, earn.">
  <title>{{.Title}} · Brewery Check</title>
  <link rel="icon" href="{{.BasePath}}/assets/logo.svg">
  <link rel="stylesheet" href="{{.BasePath}}/assets/style.css">
</head>
<body>
  <header>
    <img src="{{.BasePath}}/assets/logo.svg" alt="" width="72" height="72">
    Brewery Check
  </header>
  <main>
    <h1>{{.Title}}</h1>
{{- end}}

{{define "pageEnd" -}}
  </main>
  <footer>
    <a href="{{.BasePath}}/privacy">Privacy notice</a>
    <a href="{{.BasePath}}/delete-account">Delete your account</a>
  </footer>
</body>
</html>
{{- end}}
