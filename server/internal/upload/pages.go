package upload

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/outbox"
)

// orphanDelay is far longer than the request that writes the pages can run.
const orphanDelay = time.Hour

// deleteOrphanedPagesJob deletes pages unless their upload exists.
const deleteOrphanedPagesJob outbox.Kind[storedPages] = "uploads.delete_orphaned_pages"

type storedPages struct {
	UploadID uuid.UUID `json:"uploadId"`
	BlobKeys []string  `json:"blobKeys"`
}

// writePages commits the orphan job first, so no crash or failure can leave a blob untracked.
func (s *Service) writePages(ctx context.Context, upload *Upload, pages [][]byte) error {
	keys := upload.ListBlobKeys()
	err := deleteOrphanedPagesJob.EnqueueAt(s.Outbox, s.DB.WithContext(ctx), s.Clock.Now().Add(orphanDelay), storedPages{UploadID: upload.ID, BlobKeys: keys})
	if err != nil {
		return err
	}
	for index, key := range keys {
		if err := s.blobs.WriteBlob(ctx, key, pages[index]); err != nil {
			return errors.Join(apperror.ErrStorageUnavailable, err)
		}
	}
	return nil
}

func (s *Service) enqueuePageDeletion(tx *gorm.DB, uploads []*Upload) error {
	payloads := make([]storedPages, len(uploads))
	for index, upload := range uploads {
		payloads[index] = storedPages{UploadID: upload.ID, BlobKeys: upload.ListBlobKeys()}
	}
	return deleteOrphanedPagesJob.Enqueue(s.Outbox, tx, payloads...)
}

func (s *Service) deleteOrphanedPages(ctx context.Context, pages storedPages) error {
	var uploadCount int64
	if err := s.DB.WithContext(ctx).Model(&Upload{}).Where("id = ?", pages.UploadID).Count(&uploadCount).Error; err != nil || uploadCount > 0 {
		return err
	}
	return s.blobs.DeleteBlobs(ctx, pages.BlobKeys)
}

// ReadPage returns a JPEG page of an upload that userID sent. pageNumber starts at 1.
func (s *Service) ReadPage(ctx context.Context, userID, uploadID uuid.UUID, pageNumber int) ([]byte, error) {
	upload, err := s.GetSent(ctx, userID, uploadID)
	if err != nil {
		return nil, err
	}
	keys := upload.ListBlobKeys()
	if pageNumber < 1 || pageNumber > len(keys) {
		return nil, apperror.ErrNotFound
	}
	page, err := s.blobs.ReadBlob(ctx, keys[pageNumber-1])
	if err != nil {
		return nil, errors.Join(apperror.ErrStorageUnavailable, err)
	}
	return page, nil
}
