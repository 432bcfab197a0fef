package letter

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/blob"
	"bluebonnetbenefits.org/server/internal/database"
	"bluebonnetbenefits.org/server/internal/outbox"
	"bluebonnetbenefits.org/server/internal/session"
)

// storePDFJob copies a PDF to the blob store, so that the letter opens during an agency outage.
// Its payload is the letter id.
const storePDFJob outbox.Kind[string] = "letters.store_pdf"

const (
	// minOrphanAge exceeds the time between inserting a letterPDF and attaching it to its letter.
	minOrphanAge    = time.Hour
	orphanBatchSize = 500
)

type letterPDF struct {
	BlobKey   string `gorm:"primaryKey"`
	LetterID  *string
	CreatedAt time.Time
}

func (letterPDF) TableName() string { return "letter_pdfs" }

// RegisterJobs registers the package's job handlers.
func (s *Service) RegisterJobs() {
	storePDFJob.RegisterHandler(s.Outbox, s.storeMissingPDF)
}

func (s *Service) storeMissingPDF(ctx context.Context, letterID string) error {
	var isMissing bool
	err := s.DB.WithContext(ctx).Raw(`
		SELECT blob_key IS NULL FROM letters LEFT JOIN letter_pdfs ON letter_id = id WHERE id = ?`, letterID).Scan(&isMissing).Error
	if err != nil || !isMissing {
		return err
	}
	// A PDF that the agency lacks is not retried here; each read asks for it again.
	content, err := s.Agency.DownloadLetterPDF(ctx, letterID)
	if errors.Is(err, agency.ErrNoMatch) {
		return nil
	} else if err != nil {
		return err
	}
	return s.storePDF(ctx, letterID, content)
}

// GetPDF returns the PDF of a letter that the user may see. It downloads one that the blob store lacks.
func (s *Service) GetPDF(ctx context.Context, principal session.Principal, letterID string) ([]byte, error) {
	if _, err := s.GetLetter(ctx, principal, letterID); err != nil {
		return nil, err
	}
	db := s.DB.WithContext(ctx)
	var stored letterPDF
	if err := db.Where("letter_id = ?", letterID).Find(&stored).Error; err != nil {
		return nil, err
	}
	if stored.BlobKey != "" {
		content, err := s.Blobs.ReadBlob(ctx, stored.BlobKey)
		if err == nil {
			return content, nil
		}
		if !errors.Is(err, blob.ErrNotFound) {
			return nil, errors.Join(apperror.ErrStorageUnavailable, err)
		}
		if err := db.Delete(&stored).Error; err != nil {
			return nil, err
		}
	}
	return s.downloadPDF(ctx, letterID)
}

// downloadPDF returns the PDF even if its copy cannot be stored; the next read downloads it again.
func (s *Service) downloadPDF(ctx context.Context, letterID string) ([]byte, error) {
	content, err := s.Agency.DownloadLetterPDF(ctx, letterID)
	if errors.Is(err, agency.ErrNoMatch) {
		return nil, apperror.ErrNotFound
	} else if err != nil {
		return nil, err
	}
	if err := s.storePDF(ctx, letterID, content); err != nil {
		slog.WarnContext(ctx, "letter PDF not stored", "error", err)
	}
	return content, nil
}

func (s *Service) storePDF(ctx context.Context, letterID string, content []byte) error {
	db := s.DB.WithContext(ctx)
	row := letterPDF{BlobKey: "letter-" + database.NewID().String(), CreatedAt: s.Clock.Now()}
	if err := db.Create(&row).Error; err != nil {
		return err
	}
	if err := s.Blobs.WriteBlob(ctx, row.BlobKey, content); err != nil {
		return err
	}
	err := db.Model(&row).Update("letter_id", letterID).Error
	// A concurrent download was attached first, or the letter was deleted: this copy stays an orphan.
	if errors.Is(err, gorm.ErrDuplicatedKey) || errors.Is(err, gorm.ErrForeignKeyViolated) {
		return nil
	}
	return err
}

// DeleteOrphanedPDFs deletes the blobs of deleted letters and of interrupted downloads.
func (s *Service) DeleteOrphanedPDFs(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	for {
		var blobKeys []string
		err := db.Model(&letterPDF{}).Where("letter_id IS NULL AND created_at <= ?", s.Clock.Now().Add(-minOrphanAge)).
			Limit(orphanBatchSize).Pluck("blob_key", &blobKeys).Error
		if err != nil || len(blobKeys) == 0 {
			return err
		}
		if err := s.Blobs.DeleteBlobs(ctx, blobKeys); err != nil {
			return err
		}
		if err := db.Where("blob_key IN ?", blobKeys).Delete(&letterPDF{}).Error; err != nil {
			return err
		}
	}
}
