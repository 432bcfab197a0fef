package httpapi

// OfficeServices are the services behind the office search.
type OfficeServices struct{}
