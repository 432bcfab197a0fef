package httpapi

import "bluebonnetbenefits.org/server/internal/alert"

// AlertServices are the services behind alerts, live updates and paperless delivery.
type AlertServices struct {
	Alerts *alert.Service
}
