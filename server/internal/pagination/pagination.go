// Package pagination implements keyset paging of lists that are ordered newest first.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"strings"
	"time"

	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/apperror"
)

// PageSize is the number of items in a full page.
const PageSize = 50

// Key is the sort position of an item.
type Key struct {
	Time time.Time `json:"t"`
	ID   string    `json:"i"`
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// Columns names the SQL expressions of a Key. They must be constants, never request values.
type Columns struct {
	Time string
	ID   string
}

// ErrInvalidCursor rejects a cursor that the server did not issue.
var ErrInvalidCursor = apperror.NewInvalidField("cursor", "invalid")

// FindPage orders query newest first and returns the page after cursor, which is nil for the first page.
func FindPage[T any](query *gorm.DB, columns Columns, cursor *string, getKey func(T) Key) (Page[T], error) {
	if cursor != nil {
		key, err := decodeCursor(*cursor)
		if err != nil {
			return Page[T]{}, err
		}
		// The first condition bounds the index scan; the cast lets one cursor format serve uuid and text ids.
		query = query.Where(columns.Time+" <= ?", key.Time).
			Where("("+columns.Time+", "+columns.ID+"::text) < (?, ?)", key.Time, key.ID)
	}
	var items []T
	err := query.Order(columns.Time + " DESC, " + columns.ID + " DESC").Limit(PageSize + 1).Find(&items).Error
	if err != nil || len(items) <= PageSize {
		return Page[T]{Items: items}, err
	}
	encodedKey, err := json.Marshal(getKey(items[PageSize-1]))
	return Page[T]{Items: items[:PageSize], NextCursor: new(base64.RawURLEncoding.EncodeToString(encodedKey))}, err
}

func decodeCursor(cursor string) (Key, error) {
	var key Key
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encodedKey, &key) != nil || strings.ContainsRune(key.ID, 0) {
		return Key{}, ErrInvalidCursor
	}
	return key, nil
}
