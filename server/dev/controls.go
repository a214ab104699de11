package main

import (
	"encoding/json"
	"net/http"
	"time"

	"github.com/google/uuid"

	"brewerycheck.org/server/dev/fakes"
)

// controls exposes the fakes to the end-to-end tests under /dev/.
type controls struct {
	clock *fakes.Clock
	mail  *fakes.Mail
	push  *fakes.Push
}

func (c controls) wrapHandler(apiHandler http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", apiHandler)
	mux.HandleFunc("POST /dev/clock", c.advanceClock)
	mux.HandleFunc("DELETE /dev/clock", func(http.ResponseWriter, *http.Request) { c.clock.Reset() })
	mux.HandleFunc("GET /dev/mail", func(w http.ResponseWriter, r *http.Request) {
		writeJSON(w, c.mail.ListMessages(r.URL.Query().Get("to")))
	})
	mux.HandleFunc("GET /dev/push", c.listPushMessages)
	return mux
}

// advanceClock takes a Go duration, as in POST /dev/clock?advance=11m.
func (c controls) advanceClock(w http.ResponseWriter, r *http.Request) {
	duration, err := time.ParseDuration(r.URL.Query().Get("advance"))
	if err != nil {
		http.Error(w, "advance: "+err.Error(), http.StatusBadRequest)
		return
	}
	c.clock.Advance(duration)
	writeJSON(w, c.clock.Now())
}

func (c controls) listPushMessages(w http.ResponseWriter, r *http.Request) {
	userID, err := uuid.Parse(r.URL.Query().Get("userId"))
	if err != nil {
		http.Error(w, "userId: "+err.Error(), http.StatusBadRequest)
		return
	}
	writeJSON(w, c.push.ListMessages(userID))
}

func writeJSON(w http.ResponseWriter, value any) {
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(value)
}
