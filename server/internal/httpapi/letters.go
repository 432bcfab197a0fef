package httpapi

// LetterServices are the services behind letters.
type LetterServices struct{}
