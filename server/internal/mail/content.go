package mail

import (
	"context"
	"embed"
	"errors"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"
)

//go:embed templates
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt"))
	htmlTemplate = htmltemplate.Must(
		htmltemplate.New("message.html").Funcs(htmltemplate.FuncMap{"split": strings.Split}).ParseFS(templateFiles, "templates/message.html"),
	)
)

// Content is the plain text of a branded email. Code and Quote are optional.
type Content struct {
	Subject string
	Heading string
	Body    string
	Code    string
	// Quote is what the recipient wrote earlier.
	Quote  string
	Footer string
}

// SendContent renders content as text and as HTML, and sends it to address.
func SendContent(ctx context.Context, sender Sender, address string, content Content) error {
	var textBody, htmlBody strings.Builder
	if err := errors.Join(textTemplate.Execute(&textBody, content), htmlTemplate.Execute(&htmlBody, content)); err != nil {
		return fmt.Errorf("render mail: %w", err)
	}
	return sender.SendMessage(ctx, Message{To: address, Subject: content.Subject, TextBody: textBody.String(), HTMLBody: htmlBody.String()})
}
