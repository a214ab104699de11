package httpapi

import (
	"net/http"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"brewerycheck.org/server/internal/apperror"
	"brewerycheck.org/server/internal/mail"
	"brewerycheck.org/server/internal/shortcode"
	"brewerycheck.org/server/internal/webpage"
)

const (
	pageSecurityPolicy = "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; " +
		"form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
	// maxPageRequestCount applies per IP address, in one rateLimitWindow, to the pages that query the database.
	maxPageRequestCount = 600
)

// registerPages adds the HTML pages, which are outside the OpenAPI contract.
func (s *server) registerPages(router chi.Router) {
	router.Get("/assets/{name}", serveAsset)
	router.Get("/privacy", s.createPageHandler(webpage.NewPrivacyPage()))
	router.Get("/delete-account", s.createPageHandler(webpage.NewDeletionPage(webpage.DeletionForm{})))

	limitedRouter := router.With(s.createPageRateLimiter(), middleware.Timeout(RequestTimeout), middleware.RequestSize(defaultMaxBodyBytes))
	limitedRouter.Post("/delete-account", s.handleDeletionForm)
	limitedRouter.Get("/invite/{code}", s.serveInvitePage)
}

func serveAsset(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Cache-Control", "public, max-age=86400")
	http.FileServerFS(webpage.Assets).ServeHTTP(w, r)
}

func (s *server) createPageHandler(page webpage.Page) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) { s.writePage(w, r, http.StatusOK, page) }
}

func (s *server) createPageRateLimiter() func(http.Handler) http.Handler {
	limiter := httprate.NewRateLimiter(maxPageRequestCount, rateLimitWindow)
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if limiter.OnLimit(w, r, getRateLimitKey(r.Context())) {
				s.writeErrorPage(w, r, errRateLimited)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

func (s *server) serveInvitePage(w http.ResponseWriter, r *http.Request) {
	referralCode := shortcode.Normalize(chi.URLParam(r, "code"))
	isKnown, err := s.Accounts.HasReferralCode(r.Context(), referralCode)
	switch {
	case err != nil:
		s.writeErrorPage(w, r, err)
	case isKnown:
		s.writePage(w, r, http.StatusOK, webpage.NewInvitePage(referralCode))
	default:
		s.writePage(w, r, http.StatusNotFound, webpage.NewMessagePage("We can’t find that invite",
			"Ask your friend to send the link again. You can also join in the Brewery Check app without a code."))
	}
}

func (s *server) handleDeletionForm(w http.ResponseWriter, r *http.Request) {
	if err := s.deleteAccountFromForm(r); err != nil {
		appError := s.reportError(w, r, err)
		form := webpage.DeletionForm{Email: strings.ToValidUTF8(r.PostForm.Get("email"), ""), ErrorMessage: appError.Message}
		s.writePage(w, r, statusByKind[appError.Kind], webpage.NewDeletionPage(form))
		return
	}
	s.writePage(w, r, http.StatusOK, webpage.NewMessagePage("Your account is deleted",
		"We erased your personal data and signed you out everywhere. You’re welcome back any time."))
}

func (s *server) deleteAccountFromForm(r *http.Request) error {
	if err := r.ParseForm(); err != nil {
		return apperror.ErrValidationFailed
	}
	if !r.PostForm.Has("isConfirmed") {
		return apperror.ErrValidationFailed.WithMessage("Check the box to confirm")
	}
	email := strings.TrimSpace(r.PostForm.Get("email"))
	if err := mail.ValidateAddress(email); err != nil {
		return err
	}
	return s.limitPasswordGuesses(r.Context(), email, func() error {
		return s.Accounts.DeleteAccountByEmail(r.Context(), email, r.PostForm.Get("password"))
	})
}

func (s *server) writeErrorPage(w http.ResponseWriter, r *http.Request, err error) {
	appError := s.reportError(w, r, err)
	s.writePage(w, r, statusByKind[appError.Kind], webpage.NewMessagePage("That didn’t work", appError.Message))
}

func (s *server) writePage(w http.ResponseWriter, r *http.Request, status int, page webpage.Page) {
	html, err := webpage.RenderPage(page, s.PublicURL)
	if err != nil {
		s.writeError(w, r, err)
		return
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", pageSecurityPolicy)
	w.Header().Set("Referrer-Policy", "no-referrer")
	w.WriteHeader(status)
	// A write fails only when the client has disconnected.
	_, _ = w.Write(html)
}
