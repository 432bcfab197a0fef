package office

import (
	"errors"
	"math"
	"regexp"
	"strconv"
	"strings"

	"bluebonnetbenefits.org/server/internal/input"
)

const (
	earthRadiusMiles = 3958.8
	radiansPerDegree = math.Pi / 180
	maxLatitude      = 90
	maxLongitude     = 180
)

// The text of each error is a field error code.
var (
	errInvalidCoordinate = errors.New("invalid")
	errOutOfRange        = errors.New("out_of_range")
)

// decimalPattern excludes NaN, Inf and hexadecimal, which strconv.ParseFloat accepts.
var decimalPattern = regexp.MustCompile(`^[+-]?(\d+\.?\d*|\.\d+)([eE][+-]?\d+)?$`)

// Position is a point on Earth, in degrees.
type Position struct {
	Lat float64
	Lng float64
}

// unitVector is a Position on the unit sphere. Chord lengths between vectors have the same order as
// great-circle distances, and need no trigonometry.
type unitVector struct {
	x, y, z float64
}

func (p Position) toUnitVector() unitVector {
	latSine, latCosine := math.Sincos(p.Lat * radiansPerDegree)
	lngSine, lngCosine := math.Sincos(p.Lng * radiansPerDegree)
	return unitVector{x: latCosine * lngCosine, y: latCosine * lngSine, z: latSine}
}

func (v unitVector) computeSquaredChord(other unitVector) float64 {
	deltaX, deltaY, deltaZ := v.x-other.x, v.y-other.y, v.z-other.z
	return deltaX*deltaX + deltaY*deltaY + deltaZ*deltaZ
}

// computeDistanceMiles returns the great-circle distance.
func (p Position) computeDistanceMiles(other Position) float64 {
	chord := math.Sqrt(p.toUnitVector().computeSquaredChord(other.toUnitVector()))
	return 2 * earthRadiusMiles * math.Asin(min(1, chord/2))
}

// parseDegrees parses a decimal number from -limit to limit.
func parseDegrees(text string, limit float64) (float64, error) {
	text = strings.TrimSpace(text)
	if text == "" {
		return 0, input.ErrRequired
	}
	if !decimalPattern.MatchString(text) {
		return 0, errInvalidCoordinate
	}
	degrees, err := strconv.ParseFloat(text, 64)
	if err != nil || math.Abs(degrees) > limit {
		return 0, errOutOfRange
	}
	return degrees, nil
}
