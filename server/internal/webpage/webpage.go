// Package webpage holds the server's public HTML pages and their assets.
package webpage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/url"
)

// Assets holds the files under /assets/.
//
//go:embed assets
var Assets embed.FS

//go:embed templates
var templateFiles embed.FS

var templates = template.Must(template.ParseFS(templateFiles, "templates/*.html"))

// Page is a template with its values.
type Page struct {
	TemplateName string
	Title        string
	Content      any
}

// DeletionForm refills the deletion page after a refusal.
type DeletionForm struct {
	Email        string
	ErrorMessage string
}

// NewDeletionPage returns the form that deletes an account without the app.
func NewDeletionPage(form DeletionForm) Page {
	return Page{TemplateName: "delete_account.html", Title: "Delete your account", Content: form}
}

// NewInvitePage returns the page that shows referralCode and opens the app with it.
func NewInvitePage(referralCode string) Page {
	return Page{TemplateName: "invite.html", Title: "You’re invited", Content: referralCode}
}

// NewMessagePage returns a page with one paragraph.
func NewMessagePage(title, message string) Page {
	return Page{TemplateName: "message.html", Title: title, Content: message}
}

// NewPrivacyPage returns the page of PrivacyNotice.
func NewPrivacyPage() Page {
	return Page{TemplateName: "privacy.html", Title: "Privacy notice", Content: PrivacyNotice}
}

// RenderPage returns the page's HTML. The path of publicURL prefixes its links.
func RenderPage(page Page, publicURL string) ([]byte, error) {
	baseURL, err := url.Parse(publicURL)
	if err != nil {
		return nil, fmt.Errorf("parse PUBLIC_URL: %w", err)
	}
	var html bytes.Buffer
	values := struct {
		Page
		BasePath string
	}{page, baseURL.Path}
	if err := templates.ExecuteTemplate(&html, page.TemplateName, values); err != nil {
		return nil, fmt.Errorf("render template=%s: %w", page.TemplateName, err)
	}
	return html.Bytes(), nil
}
