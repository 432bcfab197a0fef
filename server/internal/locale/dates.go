package locale

import (
	"fmt"
	"time"
)

var spanishMonths = [...]string{
	"enero", "febrero", "marzo", "abril", "mayo", "junio", "julio", "agosto", "septiembre", "octubre", "noviembre", "diciembre",
}

// FormatDay returns "March 5" or "5 de marzo", in the time zone of instant.
func FormatDay(instant time.Time, language Language) string {
	if language == Spanish {
		return fmt.Sprintf("%d de %s", instant.Day(), spanishMonths[instant.Month()-1])
	}
	return instant.Format("January 2")
}

// FormatDate is FormatDay with the year.
func FormatDate(instant time.Time, language Language) string {
	return Text{English: "%s, %d", Spanish: "%s de %d"}.Render(language, FormatDay(instant, language), instant.Year())
}

// FormatTime returns "1:30 PM" or "1:30 p. m.", in the time zone of instant.
func FormatTime(instant time.Time, language Language) string {
	format := Text{English: "%s AM", Spanish: "%s a. m."}
	if instant.Hour() >= 12 {
		format = Text{English: "%s PM", Spanish: "%s p. m."}
	}
	return format.Render(language, instant.Format("3:04"))
}
