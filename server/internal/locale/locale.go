// Package locale selects user-facing text, and formats dates, by language.
package locale

import "fmt"

// Language is a user's language.
type Language string

// The supported languages.
const (
	English Language = "en"
	Spanish Language = "es"
)

// Text is a fmt format string in every supported language.
type Text struct {
	English string
	Spanish string
}

// Render formats the text of language with values.
func (t Text) Render(language Language, values ...any) string {
	format := t.English
	if language == Spanish {
		format = t.Spanish
	}
	return fmt.Sprintf(format, values...)
}
