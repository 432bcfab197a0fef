package office

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"bluebonnetbenefits.org/server/internal/apperror"
	"bluebonnetbenefits.org/server/internal/input"
	"bluebonnetbenefits.org/server/internal/pagination"
)

// SearchRequest is a search as typed. ZIP has priority over Lat and Lng. An empty Kind matches every office.
type SearchRequest struct {
	ZIP    string
	Lat    string
	Lng    string
	Kind   string
	Cursor string
}

// Match is an office and its distance from the origin.
type Match struct {
	Office
	DistanceMiles float64
}

// SearchResult is one page of offices, nearest first. NextCursor is the ID of the page's last office.
type SearchResult struct {
	pagination.Page[Match]
	Origin Origin
}

type indexEntry struct {
	office *Office
	vector unitVector
}

type searchIndex []indexEntry

type candidate struct {
	office       *Office
	squaredChord float64
}

// SearchOffices returns the page of offices after request.Cursor.
func (s *Service) SearchOffices(ctx context.Context, request SearchRequest) (SearchResult, error) {
	origin, err := parseOrigin(request)
	if err != nil {
		return SearchResult{}, err
	}
	index, err := s.loadIndex(ctx)
	if err != nil {
		return SearchResult{}, err
	}
	page, err := index.findPage(origin.Position, request.Kind, request.Cursor)
	return SearchResult{Page: page, Origin: origin}, err
}

func parseOrigin(request SearchRequest) (Origin, error) {
	fields := apperror.Fields{}
	if request.ZIP != "" {
		origin, err := locateZIP(request.ZIP)
		fields.Add("zip", err)
		return origin, fields.Err()
	}
	if request.Lat == "" && request.Lng == "" {
		fields.Add("zip", input.ErrRequired)
		return Origin{}, fields.Err()
	}
	lat, err := parseDegrees(request.Lat, maxLatitude)
	fields.Add("lat", err)
	lng, err := parseDegrees(request.Lng, maxLongitude)
	fields.Add("lng", err)
	return Origin{Position: Position{Lat: lat, Lng: lng}}, fields.Err()
}

func buildSearchIndex(offices []Office) searchIndex {
	index := make(searchIndex, len(offices))
	for officeIndex := range offices {
		index[officeIndex] = indexEntry{office: &offices[officeIndex], vector: offices[officeIndex].toUnitVector()}
	}
	return index
}

func (e indexEntry) toCandidate(origin unitVector) candidate {
	return candidate{office: e.office, squaredChord: e.vector.computeSquaredChord(origin)}
}

// compareCandidates orders by distance, then by ID, so that pages split offices at one address consistently.
func compareCandidates(left, right candidate) int {
	if order := cmp.Compare(left.squaredChord, right.squaredChord); order != 0 {
		return order
	}
	return strings.Compare(left.office.ID, right.office.ID)
}

func (index searchIndex) findPage(origin Position, kind, cursor string) (pagination.Page[Match], error) {
	var page pagination.Page[Match]
	originVector := origin.toUnitVector()
	lowerBound := candidate{squaredChord: -1}
	if cursor != "" {
		cursorIndex := slices.IndexFunc(index, func(entry indexEntry) bool { return entry.office.ID == cursor })
		if cursorIndex < 0 {
			return page, pagination.ErrInvalidCursor
		}
		lowerBound = index[cursorIndex].toCandidate(originVector)
	}
	nearest := index.findNearest(originVector, kind, lowerBound, pagination.PageSize+1)
	if len(nearest) > pagination.PageSize {
		nearest = nearest[:pagination.PageSize]
		page.NextCursor = new(nearest[pagination.PageSize-1].office.ID)
	}
	for _, current := range nearest {
		page.Items = append(page.Items, Match{Office: *current.office, DistanceMiles: origin.computeDistanceMiles(current.office.Position)})
	}
	return page, nil
}

// findNearest returns, in order, the first limit offices of kind that sort after lowerBound.
func (index searchIndex) findNearest(origin unitVector, kind string, lowerBound candidate, limit int) []candidate {
	nearest := make([]candidate, 0, limit+1)
	for _, entry := range index {
		current := entry.toCandidate(origin)
		if len(nearest) == limit && compareCandidates(current, nearest[limit-1]) > 0 {
			continue
		}
		if (kind != "" && entry.office.Kind != kind) || compareCandidates(current, lowerBound) <= 0 {
			continue
		}
		insertionIndex, _ := slices.BinarySearchFunc(nearest, current, compareCandidates)
		nearest = slices.Insert(nearest, insertionIndex, current)
		nearest = nearest[:min(len(nearest), limit)]
	}
	return nearest
}
