// Package notice recognizes the agency's standard letters by their form numbers.
package notice

import "bluebonnetbenefits.org/server/internal/locale"

type form struct {
	noticeType   string
	spanishTitle string
}

var formsByNumber = map[string]form{
	"H1020":   {"information_request", "Solicitud de información"},
	"TF0001":  {"case_action", "Aviso de decisión sobre su caso"},
	"H1830-R": {"renewal", "Es hora de renovar sus beneficios"},
	"H1830-I": {"interview", "Aviso de entrevista"},
}

// GetType returns the API's notice type of formNumber.
func GetType(formNumber string) string {
	if known, ok := formsByNumber[formNumber]; ok {
		return known.noticeType
	}
	return "other"
}

// GetTitle returns agencyTitle, except that a standard letter has a Spanish title for a reader of Spanish.
func GetTitle(formNumber, agencyTitle string, language locale.Language) string {
	if known, ok := formsByNumber[formNumber]; ok && language == locale.Spanish {
		return known.spanishTitle
	}
	return agencyTitle
}
