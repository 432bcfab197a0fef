package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTally_CountsLostAndDuplicatedItems(t *testing.T) {
	t.Parallel()
	var result tally

	result.addItems([]string{"once", "twice", "absent"}, []string{"twice", "once", "twice", "unexpected"})

	assert.Equal(t, tally{expectedCount: 3, lostCount: 1, duplicatedCount: 2}, result)
}
