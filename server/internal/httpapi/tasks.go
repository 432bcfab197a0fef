package httpapi

// TaskServices are the services behind tasks and case history.
type TaskServices struct{}
