package upload

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/cases"
	"bluebonnetbenefits.org/server/internal/submission"
)

const (
	insertBatchSize = 1000
	// maxWebPageCount keeps a malformed record from overflowing page_count and blocking its batch.
	maxWebPageCount = 10_000
)

// webUploadNamespace derives ids, so a web upload keeps its id across syncs.
var webUploadNamespace = uuid.MustParse("6f1d0b0e-5c1b-4f43-9f6a-2b8d3c7e9a41")

// StoreWebUploads caches the documents that were sent through the agency's website.
func StoreWebUploads(tx *gorm.DB, changes []cases.Change) error {
	var uploads []Upload
	for _, change := range changes {
		for _, webUpload := range change.Record.WebUploads {
			uploads = append(uploads, buildWebUpload(change.Record.CaseNumber, webUpload))
		}
	}
	if len(uploads) == 0 {
		return nil
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(uploads, insertBatchSize).Error
}

func buildWebUpload(caseNumber string, webUpload agency.WebUpload) Upload {
	return Upload{
		Record: submission.Record{
			ID: uuid.NewSHA1(webUploadNamespace, []byte(caseNumber+webUpload.ID)), CaseNumber: caseNumber,
			Status: submission.ReceivedStatus, IsShared: true, ReceivedAt: &webUpload.CreatedAt,
		},
		DocType: agency.NormalizeDocType(webUpload.DocType), PageCount: min(max(webUpload.PageCount, 0), maxWebPageCount),
		Channel: WebChannel, CreatedAt: webUpload.CreatedAt,
	}
}
