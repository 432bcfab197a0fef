// Package office imports the office directory and finds the offices nearest to a ZIP code or a position.
package office

import (
	"context"
	"sync"

	"gorm.io/gorm"
)

// The kinds of Office.
const (
	AgencyKind  = "agency"
	PartnerKind = "partner"
)

const insertBatchSize = 1000

// Office is an agency office or a community partner. Hours, SpanishHours and Phone may be empty.
type Office struct {
	ID           string
	Name         string
	Kind         string
	Address      string
	ZIP          string `gorm:"column:zip"`
	Hours        string
	SpanishHours string
	Phone        string
	Position
}

// Service searches the directory in memory, so that a user's position never reaches the database or its logs.
type Service struct {
	DB *gorm.DB

	mutex    sync.Mutex
	revision int64
	index    searchIndex
}

// ReplaceOffices makes offices the whole directory, in one transaction, and returns the previous office count.
func ReplaceOffices(ctx context.Context, db *gorm.DB, offices []Office) (previousCount int64, err error) {
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The row lock serializes concurrent imports.
		if err := tx.Exec("UPDATE office_directory SET revision = revision + 1").Error; err != nil {
			return err
		}
		deletion := tx.Exec("DELETE FROM offices")
		if deletion.Error != nil {
			return deletion.Error
		}
		previousCount = deletion.RowsAffected
		return tx.CreateInBatches(offices, insertBatchSize).Error
	})
	return previousCount, err
}

// loadIndex returns the cached index, rebuilt if an import has run since.
func (s *Service) loadIndex(ctx context.Context) (searchIndex, error) {
	db := s.DB.WithContext(ctx)
	var revision int64
	if err := db.Raw("SELECT revision FROM office_directory").Scan(&revision).Error; err != nil {
		return nil, err
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if revision != s.revision {
		var offices []Office
		if err := db.Find(&offices).Error; err != nil {
			return nil, err
		}
		s.revision, s.index = revision, buildSearchIndex(offices)
	}
	return s.index, nil
}
