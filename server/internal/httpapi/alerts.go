package httpapi

// AlertServices are the services behind alerts, live updates and paperless delivery.
type AlertServices struct{}
