package upload_test

import (
	"mime/multipart"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/upload"
)

// An accepted form has at most 10 pages, and a refused one is empty.
func FuzzReadForm(f *testing.F) {
	const (
		field = "--b\r\nContent-Disposition: form-data; name=\"caseNumber\"\r\n\r\n104382917\r\n"
		page  = "--b\r\nContent-Disposition: form-data; name=\"pages\"; filename=\"a.jpg\"\r\n\r\n\xff\xd8\xff\r\n"
		end   = "--b--\r\n"
	)
	for _, seed := range []string{"", end, field + page + end, field + page, strings.Repeat(page, 11) + end, "--b\r\n\x00\r\n\r\n" + end} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, body string) {
		form, err := upload.ReadForm(multipart.NewReader(strings.NewReader(body), "b"))
		if err != nil {
			assert.Zero(t, form)
			return
		}
		assert.LessOrEqual(t, len(form.Pages), 10)
	})
}
