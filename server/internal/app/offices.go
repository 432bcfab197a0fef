package app

import "bluebonnetbenefits.org/server/internal/office"

func (a *App) wireOffices() error {
	a.Offices = &office.Service{DB: a.DB}
	return nil
}
