package app

import (
	"cmp"

	"brewerycheck.org/server/internal/account"
	"brewerycheck.org/server/internal/badge"
	"brewerycheck.org/server/internal/brewery"
	"brewerycheck.org/server/internal/checkin"
	"brewerycheck.org/server/internal/confirmation"
	"brewerycheck.org/server/internal/deal"
	"brewerycheck.org/server/internal/event"
	"brewerycheck.org/server/internal/jobs"
	"brewerycheck.org/server/internal/media"
	"brewerycheck.org/server/internal/notification"
	"brewerycheck.org/server/internal/prize"
	"brewerycheck.org/server/internal/push"
	"brewerycheck.org/server/internal/support"
	"brewerycheck.org/server/internal/trail"
)

func (a *App) createServices(options Options, queue *jobs.Queue) {
	var pushService push.Service = push.SocketService{Hub: a.Realtime}
	if options.WrapPush != nil {
		pushService = options.WrapPush(pushService)
	}
	notifications := &notification.Service{Clock: a.Clock, Push: pushService, Realtime: a.Realtime}

	a.Media = media.NewService(a.DB, a.Clock, a.Logger, options.Settings.MediaDirectory, a.PublicURL)
	a.Accounts = &account.Service{
		DB: a.DB, Clock: a.Clock, Jobs: queue, Mail: options.Mail, Media: a.Media, Realtime: a.Realtime,
		JWTSecret:  []byte(options.Settings.JWTSecret),
		BcryptCost: cmp.Or(options.BcryptCost, account.ProductionBcryptCost),
	}
	a.Badges = &badge.Service{DB: a.DB, Media: a.Media, Realtime: a.Realtime}
	a.Breweries = &brewery.Service{DB: a.DB, Media: a.Media, Realtime: a.Realtime}
	a.CheckIns = &checkin.Service{DB: a.DB, Clock: a.Clock, Media: a.Media, Notifications: notifications, Realtime: a.Realtime}
	a.Confirmations = &confirmation.Service{DB: a.DB, Clock: a.Clock, Realtime: a.Realtime}
	a.Deals = &deal.Service{DB: a.DB, Clock: a.Clock, Notifications: notifications, Realtime: a.Realtime}
	a.Events = &event.Service{DB: a.DB, Clock: a.Clock, Media: a.Media, Notifications: notifications, Realtime: a.Realtime}
	a.Prizes = &prize.Service{DB: a.DB, Clock: a.Clock, Media: a.Media, Notifications: notifications, Realtime: a.Realtime}
	a.Support = &support.Service{DB: a.DB, Clock: a.Clock, Jobs: queue, Mail: options.Mail, Notifications: notifications, Realtime: a.Realtime}
	a.Trails = &trail.Service{DB: a.DB, Clock: a.Clock, Realtime: a.Realtime}
}
