{{- /* Mail clients support only tables, inline styles and explicit line breaks. */ -}}
{{- define "lines"}}{{range $index, $line := split . "\n"}}{{if $index}}<br>{{end}}{{$line}}{{end}}{{end -}}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Subject}}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F5F7F7;color:#111B1F;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;overflow-wrap:break-word">
    <tr>
      <td style="padding:22px 24px;background:#07393D;border-bottom:4px solid #F5B13D;border-radius:20px 20px 0 0">
        <div style="color:#FFFFFF;font-size:22px;font-weight:700">Brewery <span style="color:#40E0D0">Check</span></div>
        <div style="color:#B5D6D5;font-size:13px">Your passport to Texas craft beer</div>
      </td>
    </tr>
    <tr>
      <td style="padding:24px;background:#FFFFFF;border-radius:0 0 20px 20px">
        <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">{{.Heading}}</h1>
        <p style="margin:0 0 20px">{{template "lines" .Body}}</p>
        {{- with .Code}}
        <p style="margin:0 0 20px;padding:16px 0;background:#DDF5F2;border-radius:16px;color:#07393D;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">{{.}}</p>
        {{- end}}
        {{- with .Quote}}
        <p style="margin:0 0 20px;padding:12px 16px;background:#F5F7F7;border-radius:12px;color:#58646B;font-size:15px"><strong>You wrote</strong><br>{{template "lines" .}}</p>
        {{- end}}
        <p style="margin:0;color:#58646B;font-size:13px">{{.Footer}}</p>
      </td>
    </tr>
  </table>
</body>
</html>
