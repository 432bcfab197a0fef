package pagination_test

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/pagination"
	"bluebonnetbenefits.org/server/internal/testenv"
)

type item struct {
	ID        string
	CreatedAt time.Time
}

// findPage reads from itemCount rows, in which groups of seven share a time that has microseconds.
func findPage(db *gorm.DB, itemCount int, cursor *string) (pagination.Page[item], error) {
	rows := db.Raw(`
		SELECT md5(number::text)::uuid AS id, timestamptz '2027-01-12' + number / 7 * interval '1 microsecond' AS created_at
		FROM generate_series(1, ?::int) AS number`, itemCount)
	return pagination.FindPage(db.Table("(?) AS items", rows), pagination.Columns{Time: "created_at", ID: "id"}, cursor,
		func(row item) pagination.Key { return pagination.Key{Time: row.CreatedAt, ID: row.ID} })
}

func TestFindPage_ReturnsEachItemOnceNewestFirst(t *testing.T) {
	t.Parallel()
	db, itemCount := testenv.New(t).App.DB, 2*pagination.PageSize+10
	var sortKeys []string
	var cursor *string

	for range 3 {
		page, err := findPage(db, itemCount, cursor)
		require.NoError(t, err)
		for _, row := range page.Items {
			sortKeys = append(sortKeys, row.CreatedAt.Format("05.000000 ")+row.ID)
		}
		cursor = page.NextCursor
	}

	assert.Len(t, sortKeys, itemCount)
	assert.IsDecreasing(t, sortKeys)
}

func TestFindPage_HasNoCursorAfterAFullLastPage(t *testing.T) {
	t.Parallel()
	page, err := findPage(testenv.New(t).App.DB, pagination.PageSize, nil)

	require.NoError(t, err)
	assert.Len(t, page.Items, pagination.PageSize)
	assert.Nil(t, page.NextCursor)
}

func TestFindPage_RejectsACursorThatIsNotBase64(t *testing.T) {
	t.Parallel()
	_, err := findPage(testenv.New(t).App.DB, 1, new("not base64"))

	assert.ErrorIs(t, err, pagination.ErrInvalidCursor)
}

// A cursor is either refused or accepted by PostgreSQL.
func FuzzFindPage(f *testing.F) {
	db := testenv.New(f).App.DB
	for _, seed := range []string{`{"t":"2027-01-12T00:00:00Z","i":"a"}`, `{"t":"0000-01-01T00:00:00+23:59"}`, `{"i":"\u0000"}`, "{\"i\":\"\xff\"}", "null", "["} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		if _, err := findPage(db, 1, new(base64.RawURLEncoding.EncodeToString(content))); err != nil {
			assert.ErrorIs(t, err, pagination.ErrInvalidCursor)
		}
	})
}
