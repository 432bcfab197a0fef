package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAddItems_CountsLostAndDuplicatedItems(t *testing.T) {
	t.Parallel()
	var result itemCounts

	result.addItems([]string{"once", "twice", "absent"}, []string{"twice", "once", "twice", "unexpected"})

	assert.Equal(t, itemCounts{expectedCount: 3, lostCount: 1, duplicatedCount: 2}, result)
}
