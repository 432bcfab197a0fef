package upload

import (
	"fmt"
	"io"
	"mime/multipart"

	"bluebonnetbenefits.org/server/internal/apperror"
)

const (
	maxPageCount  = 10
	maxPageBytes  = 2 << 20
	maxFieldBytes = 320

	// MaxBodyBytes fits maxPageCount pages and the multipart framing.
	MaxBodyBytes = maxPageCount*maxPageBytes + 1<<20
)

// Form is the body of POST /uploads, as submitted.
type Form struct {
	CaseNumber string
	DocType    string
	RequestID  string
	SavedAt    string
	Pages      [][]byte
}

// ReadForm reads the parts of reader and stops at the first page that exceeds the size or count limit.
func ReadForm(reader *multipart.Reader) (Form, error) {
	var form Form
	textFields := map[string]*string{"caseNumber": &form.CaseNumber, "docType": &form.DocType, "requestId": &form.RequestID, "savedAt": &form.SavedAt}
	for {
		part, err := reader.NextPart()
		//nolint:errorlint // A bare io.EOF follows the last part; a wrapped one reports a truncated body.
		if err == io.EOF {
			return form, nil
		}
		if err != nil {
			return Form{}, err
		}
		if part.FormName() == "pages" {
			err = form.readPage(part)
		} else if field := textFields[part.FormName()]; field != nil {
			*field, err = readText(part)
		}
		if err != nil {
			return Form{}, err
		}
	}
}

func readText(part io.Reader) (string, error) {
	text, err := io.ReadAll(io.LimitReader(part, maxFieldBytes))
	return string(text), err
}

func (f *Form) readPage(part io.Reader) error {
	pageNumber := len(f.Pages) + 1
	if pageNumber > maxPageCount {
		return newPageError("too_many_pages", pageNumber, fmt.Sprintf("page count exceeds %d", maxPageCount))
	}
	page, err := io.ReadAll(io.LimitReader(part, maxPageBytes+1))
	if err != nil {
		return err
	}
	if len(page) > maxPageBytes {
		pageError := newPageError("page_too_large", pageNumber, fmt.Sprintf("size exceeds %d bytes", maxPageBytes))
		pageError.Kind, pageError.Code = apperror.TooLarge, "too_large"
		return pageError
	}
	f.Pages = append(f.Pages, page)
	return nil
}

func newPageError(fieldCode string, pageNumber int, reason string) *apperror.Error {
	return &apperror.Error{
		Kind: apperror.Invalid, Code: "invalid_fields", Message: fmt.Sprintf("page %d: %s", pageNumber, reason), Fields: apperror.Fields{"pages": fieldCode},
	}
}
