package office_test

import (
	"cmp"
	"fmt"
	"math"
	"math/rand/v2"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"bluebonnetbenefits.org/server/internal/httpapi"
	"bluebonnetbenefits.org/server/internal/office"
	"bluebonnetbenefits.org/server/internal/testenv"
)

const sampleOfficesPath = "../../../dev/fixtures/offices.csv"

func replaceOffices(env *testenv.Env, offices []office.Office) {
	env.T.Helper()
	_, err := office.ReplaceOffices(env.T.Context(), env.App.DB, offices)
	require.NoError(env.T, err)
}

func loadSampleOffices(t *testing.T) []office.Office {
	t.Helper()
	file, err := os.Open(sampleOfficesPath)
	require.NoError(t, err)
	defer file.Close()
	offices, err := office.ParseFile(file)
	require.NoError(t, err)
	return offices
}

func startWithSampleOffices(t *testing.T) *testenv.Env {
	t.Helper()
	env := testenv.New(t)
	replaceOffices(env, loadSampleOffices(t))
	return env
}

func searchOffices(env *testenv.Env, query string) httpapi.OfficeList {
	env.T.Helper()
	return testenv.Decode[httpapi.OfficeList](env.Anonymous.Get("/offices?"+query), http.StatusOK)
}

// generateOffices returns offices within the given bounds. Every tenth one shares the previous one's position.
func generateOffices(officeCount int, southWest, northEast office.Position) []office.Office {
	random := rand.New(rand.NewPCG(1, 2))
	offices := make([]office.Office, officeCount)
	for index := range offices {
		position := office.Position{
			Lat: southWest.Lat + random.Float64()*(northEast.Lat-southWest.Lat),
			Lng: southWest.Lng + random.Float64()*(northEast.Lng-southWest.Lng),
		}
		if index%10 == 9 {
			position = offices[index-1].Position
		}
		kind := []string{office.AgencyKind, office.PartnerKind}[random.IntN(2)]
		offices[index] = office.Office{ID: fmt.Sprintf("%08x", random.Uint32()), Kind: kind, Position: position}
	}
	return offices
}

func computeHaversineMiles(from, to office.Position) float64 {
	const radiansPerDegree = math.Pi / 180
	latSine, lngSine := math.Sin((to.Lat-from.Lat)*radiansPerDegree/2), math.Sin((to.Lng-from.Lng)*radiansPerDegree/2)
	haversine := latSine*latSine + math.Cos(from.Lat*radiansPerDegree)*math.Cos(to.Lat*radiansPerDegree)*lngSine*lngSine
	return 2 * 3958.8 * math.Asin(math.Sqrt(haversine))
}

func TestSearchOffices_PagesEqualBruteForceGreatCircleSort(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	offices := generateOffices(160, office.Position{Lat: -90, Lng: -180}, office.Position{Lat: 90, Lng: 180})
	replaceOffices(env, offices)

	rapid.Check(t, func(check *rapid.T) {
		origin := office.Position{Lat: rapid.Float64Range(-90, 90).Draw(check, "lat"), Lng: rapid.Float64Range(-180, 180).Draw(check, "lng")}
		kind := rapid.SampledFrom([]string{"", office.AgencyKind, office.PartnerKind}).Draw(check, "kind")
		expected := slices.DeleteFunc(slices.Clone(offices), func(candidate office.Office) bool { return kind != "" && candidate.Kind != kind })
		slices.SortFunc(expected, func(left, right office.Office) int {
			return cmp.Or(cmp.Compare(computeHaversineMiles(origin, left.Position), computeHaversineMiles(origin, right.Position)), cmp.Compare(left.ID, right.ID))
		})

		var actual []office.Office
		for cursor := new(""); cursor != nil; {
			request := office.SearchRequest{Lat: fmt.Sprint(origin.Lat), Lng: fmt.Sprint(origin.Lng), Kind: kind, Cursor: *cursor}
			result, err := env.App.Offices.SearchOffices(t.Context(), request)
			require.NoError(check, err)
			for _, match := range result.Items {
				actual = append(actual, match.Office)
			}
			cursor = result.NextCursor
		}
		assert.Equal(check, expected, actual)
	})
}

func TestSearchOffices_ReturnsNearestOfficeWithDistance(t *testing.T) {
	t.Parallel()
	nearest := searchOffices(startWithSampleOffices(t), "zip=78702").Items[0]

	assert.Equal(t, httpapi.Office{
		ID: nearest.ID, Name: "Sample Benefits Office, East", Kind: "agency", Address: "100 Example St, Austin", Zip: "78702",
		Hours: "Mon–Fri, 8 AM to 5 PM", SpanishHours: new("Lun a vie, 8 a. m. a 5 p. m."),
		Phone: "+15125550100", Lat: nearest.Lat, Lng: nearest.Lng, DistanceMiles: 1.2,
	}, nearest)
}

func TestSearchOffices_FiltersByKind(t *testing.T) {
	t.Parallel()
	items := searchOffices(startWithSampleOffices(t), "lat=30.26&lng=-97.71&kind=partner").Items

	require.Len(t, items, 50)
	for _, item := range items {
		assert.EqualValues(t, "partner", item.Kind)
	}
}

func TestSearchOffices_ContinuesAfterCursor(t *testing.T) {
	t.Parallel()
	env := startWithSampleOffices(t)
	firstPage := searchOffices(env, "zip=78702")

	secondPage := searchOffices(env, "zip=78702&cursor="+*firstPage.NextCursor)

	assert.Greater(t, secondPage.Items[0].DistanceMiles, firstPage.Items[49].DistanceMiles)
}

func TestSearchOffices_LocatesZIP(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	for _, row := range []struct {
		name, text, expectedZIP string
		expectedPosition        office.Position
		isApproximate           bool
	}{
		{"ZIP+4 of a PO box", "78711-3247", "78711", office.Position{Lat: 30.3, Lng: -97.75}, false},
		{"surrounding spaces", "%2079901%20", "79901", office.Position{Lat: 31.76, Lng: -106.48}, false},
		{"Census only", "75036", "75036", office.Position{Lat: 33.13, Lng: -96.91}, false},
		{"leading zero", "02108", "02108", office.Position{Lat: 42.36, Lng: -71.06}, false},
		{"prefix center", "75059", "75059", office.Position{Lat: 32.95, Lng: -96.85}, true},
	} {
		origin := searchOffices(env, "zip="+row.text).Origin
		assert.Equal(t, &row.expectedZIP, origin.Zip, row.name)
		assert.Equal(t, row.isApproximate, origin.Approximate, row.name)
		assert.Less(t, computeHaversineMiles(row.expectedPosition, office.Position{Lat: origin.Lat, Lng: origin.Lng}), 10.0, row.name)
	}
}

func TestSearchOffices_NamesCityOfZIP(t *testing.T) {
	t.Parallel()
	origin := searchOffices(testenv.New(t), "zip=78702").Origin

	assert.Equal(t, []*string{new("Austin"), new("TX")}, []*string{origin.City, origin.State})
}

func TestSearchOffices_ReturnsFieldErrors(t *testing.T) {
	t.Parallel()
	env := testenv.New(t)
	for query, expected := range map[string]map[string]string{
		"":                        {"zip": "required"},
		"zip=00000":               {"zip": "unknown_zip"},
		"zip=09012":               {"zip": "unknown_zip"},
		"zip=787":                 {"zip": "invalid_zip"},
		"zip=Austin":              {"zip": "invalid_zip"},
		"lat=30":                  {"lng": "required"},
		"lat=90.1&lng=-1e999":     {"lat": "out_of_range", "lng": "out_of_range"},
		"lat=NaN&lng=west":        {"lat": "invalid", "lng": "invalid"},
		"zip=78702&kind=library":  {"kind": "invalid"},
		"zip=78702&cursor=absent": {"cursor": "invalid"},
	} {
		assert.Equal(t, expected, env.Anonymous.Get("/offices?"+query).RequireError(http.StatusUnprocessableEntity).Fields, query)
	}
}

func TestSearchOffices_ReturnsEmptyListBeforeFirstImport(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []httpapi.Office{}, searchOffices(testenv.New(t), "zip=78702").Items)
}

func TestReplaceOffices_UpdatesRunningServer(t *testing.T) {
	t.Parallel()
	env := startWithSampleOffices(t)
	require.Len(t, searchOffices(env, "zip=78702").Items, 50)

	replaceOffices(env, loadSampleOffices(t)[:2])

	assert.Len(t, searchOffices(env, "zip=78702").Items, 2)
}

func TestReplaceOffices_IsIdempotent(t *testing.T) {
	t.Parallel()
	env := startWithSampleOffices(t)
	expected := searchOffices(env, "zip=78702")

	replaceOffices(env, loadSampleOffices(t))

	assert.Equal(t, expected, searchOffices(env, "zip=78702"))
}

func TestReplaceOffices_KeepsDirectoryWhenInsertFails(t *testing.T) {
	t.Parallel()
	env := startWithSampleOffices(t)

	_, err := office.ReplaceOffices(t.Context(), env.App.DB, []office.Office{{ID: "1", Kind: "library"}})

	require.Error(t, err)
	assert.Equal(t, 300, env.CountRows("offices", "true"))
}

func BenchmarkSearchOffices_10000Offices(b *testing.B) {
	env := testenv.New(b)
	replaceOffices(env, generateOffices(10_000, office.Position{Lat: 26, Lng: -106}, office.Position{Lat: 36, Lng: -94}))
	searchOffices(env, "zip=78702")
	for b.Loop() {
		_, err := env.App.Offices.SearchOffices(b.Context(), office.SearchRequest{ZIP: "78702"})
		require.NoError(b, err)
	}
}
