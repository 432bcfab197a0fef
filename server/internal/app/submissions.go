package app

func (a *App) wireSubmissions() error { return nil }
