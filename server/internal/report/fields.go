package report

import (
	"math"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"bluebonnetbenefits.org/server/internal/apperror"
)

const (
	maxTextLength  = 100
	maxAmountCents = 99_999_999
)

// objectParser reads the fields of one JSON object. It copies each valid value to output and records an error code for each other one.
type objectParser struct {
	input  map[string]any
	output map[string]any
	// prefix is the dotted path of a nested object, such as "home.".
	prefix      string
	fieldErrors apperror.Fields
}

func (p objectParser) addError(name, code string) {
	p.fieldErrors[p.prefix+name] = code
}

func (p objectParser) hasValue(name string) bool {
	text, isText := p.input[name].(string)
	return p.input[name] != nil && (!isText || strings.TrimSpace(text) != "")
}

// readValue returns a required field that has the JSON type of T.
func readValue[T any](p objectParser, name string) (T, bool) {
	value, ok := p.input[name].(T)
	if !p.hasValue(name) {
		p.addError(name, "required")
		return value, false
	}
	if !ok {
		p.addError(name, "invalid")
	}
	return value, ok
}

// parseString stores the result of parse, whose error text is the field's error code.
func (p objectParser) parseString(name string, parse func(text string) (string, error)) {
	text, ok := readValue[string](p, name)
	if !ok {
		return
	}
	value, err := parse(strings.TrimSpace(text))
	p.fieldErrors.Add(p.prefix+name, err)
	p.output[name] = value
}

func (p objectParser) parseText(name string) {
	p.parseString(name, func(text string) (string, error) {
		if utf8.RuneCountInString(text) > maxTextLength {
			return "", errTooLong
		}
		if strings.ContainsFunc(text, unicode.IsControl) {
			return "", errInvalid
		}
		return text, nil
	})
}

func (p objectParser) parseChoice(name string, choices ...string) {
	p.parseString(name, func(text string) (string, error) {
		if !slices.Contains(choices, text) {
			return "", errInvalid
		}
		return text, nil
	})
}

// parseChoiceList stores the selected choices in the order of choices, without duplicates.
func (p objectParser) parseChoiceList(name string, choices ...string) {
	items, ok := readValue[[]any](p, name)
	if !ok {
		return
	}
	selected := map[string]bool{}
	for _, item := range items {
		text, _ := item.(string)
		if !slices.Contains(choices, text) {
			p.addError(name, "invalid")
		}
		selected[text] = true
	}
	p.output[name] = slices.DeleteFunc(slices.Clone(choices), func(choice string) bool { return !selected[choice] })
}

func (p objectParser) parseNumber(name, errorCode string, isValid func(float64) bool) {
	number, ok := readValue[float64](p, name)
	if ok && !isValid(number) {
		p.addError(name, errorCode)
	}
	p.output[name] = number
}

func (p objectParser) parseCents(name string) {
	p.parseNumber(name, "invalid_amount", func(cents float64) bool { return cents >= 0 && cents <= maxAmountCents && cents == math.Trunc(cents) })
}

func (p objectParser) parseObject(name string, parse func(objectParser)) {
	object, ok := readValue[map[string]any](p, name)
	if !ok {
		return
	}
	nested := objectParser{input: object, output: map[string]any{}, prefix: p.prefix + name + ".", fieldErrors: p.fieldErrors}
	parse(nested)
	p.output[name] = nested.output
}
