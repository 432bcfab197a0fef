package app

func (a *App) wireOffices() error { return nil }
