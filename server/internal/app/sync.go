package app

func (a *App) wireSync() error { return nil }
