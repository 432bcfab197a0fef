package app

func (a *App) wireLetters() error { return nil }
