package agency

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
)

// An event is counted as malformed or yields one well-formed identifier.
func FuzzDecodeEvents(f *testing.F) {
	for _, seed := range []string{
		`{"type":"case","caseNumber":"104382917"}`, `{"type":"submission","submissionId":"a"}`, `{"type":"submission","submissionId":"\u0000"}`, `{"caseNumber":1}`, "null", "[",
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, encodedEvent []byte) {
		page := decodeEvents([]json.RawMessage{encodedEvent})
		assert.Equal(t, 1, len(page.CaseNumbers)+len(page.SubmissionIDs)+page.MalformedEventCount)
		for _, identifier := range append(page.CaseNumbers, page.SubmissionIDs...) {
			assert.Regexp(t, `^[[:print:]]+$`, identifier)
		}
	})
}

// An accepted record has a known program and no NUL, which PostgreSQL cannot store.
func FuzzDecodeCaseRecord(f *testing.F) {
	const prefix = `{"program":"SNAP","status":"active","period":"monthly"`
	for _, seed := range []string{prefix + "}", prefix + `,"caseNumber":"\u0000"}`, prefix + `,"certEndDate":"2027-02-30"}`, prefix + `,"members":[null]}`, "null"} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, encodedRecord []byte) {
		record, err := decodeCaseRecord(encodedRecord)
		if err != nil {
			return
		}
		assert.Contains(t, programs, record.Program)
		assert.NotContains(t, record.CaseNumber, "\x00")
	})
}
