{{template "pageStart" .}}
{{with .Content.ErrorMessage}}<p class="error" role="alert">{{.}}</p>{{end}}
<p>This erases your email, name, photos, notes, positions, trails, addresses and support requests. You lose your stamps and points, and open prize orders are canceled.</p>
<form method="post" action="{{.BasePath}}/delete-account">
  <label>Email <input name="email" type="email" autocomplete="email" maxlength="254" value="{{.Content.Email}}" required></label>
  <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
  <label class="checkbox"><input name="isConfirmed" type="checkbox" required> I understand this can’t be undone</label>
  <button class="button danger">Delete my account</button>
</form>
<p class="hint">We keep records of points, visits and prizes with no name or contact details. Forgot your password? Reset it from the app’s sign-in screen first.</p>
{{template "pageEnd" .}}
