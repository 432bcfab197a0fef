package cases_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"bluebonnetbenefits.org/server/internal/agency"
	"bluebonnetbenefits.org/server/internal/cases"
)

func TestGetHolderName_HasNoPeriodWithoutALastInitial(t *testing.T) {
	t.Parallel()
	cached := cases.Case{Members: []agency.Member{{FirstName: "Sukarno", Relationship: agency.HolderRelationship}}}

	assert.Equal(t, "Sukarno", cached.GetHolderName())
}
