package app

func (a *App) wireTasks() error { return nil }
