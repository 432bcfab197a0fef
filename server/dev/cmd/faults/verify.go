package main

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"time"

	"bluebonnetbenefits.org/server/internal/alert"
)

// drainTimeout allows for the redispatch of jobs that Redis lost, and for their retry delays.
const drainTimeout = 3 * time.Minute

// itemCounts compares expected items with those that exist.
type itemCounts struct {
	expectedCount, lostCount, duplicatedCount int
}

// addItems expects each of expectedKeys once in actualKeys, and counts every other actual key as a duplicate.
func (c *itemCounts) addItems(expectedKeys, actualKeys []string) {
	isPresent := map[string]bool{}
	for _, key := range actualKeys {
		isPresent[key] = true
	}
	presentCount := 0
	for _, key := range expectedKeys {
		if isPresent[key] {
			presentCount++
		}
	}
	c.expectedCount += len(expectedKeys)
	c.lostCount += len(expectedKeys) - presentCount
	c.duplicatedCount += len(actualKeys) - presentCount
}

func (c itemCounts) String() string {
	return fmt.Sprintf("%d expected, %d lost, %d duplicated", c.expectedCount, c.lostCount, c.duplicatedCount)
}

type outcome struct {
	submissions, alerts itemCounts
	// SMTP has no idempotency key, so an email is sent at least once and a repeat is no failure.
	lostEmailCount, repeatedEmailCount int
	// repeatedDeliveryCount counts the requests that the agency recognized by their submissionId.
	repeatedDeliveryCount int
	unfinishedJobCount    int
}

func (o outcome) getLostCount() int {
	return o.submissions.lostCount + o.alerts.lostCount + o.lostEmailCount
}

// verifyDeliveries waits until nothing is missing and no job is left that could add a duplicate, then prints the counts.
func verifyDeliveries(ctx context.Context, c *cluster, users []*user) error {
	var result outcome
	err := waitUntil(ctx, drainTimeout, func(ctx context.Context) (err error) {
		if result, err = measureOutcome(ctx, c, users); err != nil {
			return err
		}
		if result.getLostCount() > 0 || result.unfinishedJobCount > 0 {
			return errors.Join(fmt.Errorf("%d items are lost and %d jobs are unfinished", result.getLostCount(), result.unfinishedJobCount), sleep(ctx, time.Second))
		}
		return nil
	})
	duplicatedCount := result.submissions.duplicatedCount + result.alerts.duplicatedCount
	fmt.Printf("submissions at the agency: %v (%d redelivered under the same submissionId)\n", result.submissions, result.repeatedDeliveryCount)
	fmt.Printf("alerts: %v\n", result.alerts)
	fmt.Printf("alert emails: %d lost, %d sent again\n", result.lostEmailCount, result.repeatedEmailCount)
	fmt.Printf("lost: %d\nduplicated: %d\n", result.getLostCount(), duplicatedCount)
	if duplicatedCount > 0 {
		return errors.Join(err, fmt.Errorf("%d items are duplicated", duplicatedCount))
	}
	return err
}

func measureOutcome(ctx context.Context, c *cluster, users []*user) (result outcome, err error) {
	err = c.db.WithContext(ctx).Raw("SELECT count(*) FROM outbox_jobs WHERE run_at <= now() OR attempt_count > 0").Scan(&result.unfinishedJobCount).Error
	for _, u := range users {
		err = errors.Join(err, u.confirmPendingSubmissions(ctx, c), result.addSubmissions(ctx, c, u), result.addAlerts(ctx, c, u))
	}
	return result, err
}

// addSubmissions matches on confirmation number and content digest, so altered content counts as lost.
func (o *outcome) addSubmissions(ctx context.Context, c *cluster, u *user) error {
	records, err := c.listAgencySubmissions(ctx, u)
	var expectedKeys, actualKeys []string
	for _, sent := range u.submissions {
		expectedKeys = append(expectedKeys, sent.ConfirmationNo+sent.contentDigest)
	}
	for _, record := range records {
		actualKeys = append(actualKeys, record.ConfirmationNo+record.ContentDigest)
		o.repeatedDeliveryCount += record.DeliveryCount - 1
	}
	o.submissions.addItems(expectedKeys, actualKeys)
	return err
}

func (o *outcome) addAlerts(ctx context.Context, c *cluster, u *user) error {
	var expectedKeys, actualKeys []string
	for _, letterID := range u.letterIDs {
		expectedKeys = append(expectedKeys, string(alert.NewLetter)+letterID)
	}
	for _, sent := range u.submissions {
		if sent.pages != nil {
			expectedKeys = append(expectedKeys, string(alert.UploadReceived)+sent.ConfirmationNo)
		}
	}
	var alerts []alert.Alert
	if err := c.db.WithContext(ctx).Where("user_id = ?", u.id).Find(&alerts).Error; err != nil {
		return err
	}
	for _, stored := range alerts {
		actualKeys = append(actualKeys, string(stored.Type)+stored.Parameters.LetterID+stored.Parameters.ConfirmationNo)
	}
	o.alerts.addItems(expectedKeys, actualKeys)

	// An email does not identify its alert, so only the number per user can be compared.
	emails, err := c.listMessages(ctx, u.email)
	o.lostEmailCount += max(0, len(expectedKeys)-len(emails))
	o.repeatedEmailCount += max(0, len(emails)-len(expectedKeys))
	return err
}

func verifyMetrics(ctx context.Context, c *cluster) error {
	for _, s := range c.listServices() {
		body, err := downloadBody(ctx, s.metricsURL, "")
		if err != nil {
			return err
		}
		if !bytes.Contains(body, []byte("\nbluebonnet_database_up 1\n")) {
			return fmt.Errorf("%s does not report bluebonnet_database_up 1", s.name)
		}
	}
	return nil
}

func verifyLogs(c *cluster) error {
	for _, s := range c.listServices() {
		output, err := os.ReadFile(s.logPath)
		if err != nil {
			return err
		}
		for line := range bytes.Lines(output) {
			if !json.Valid(line) {
				return fmt.Errorf("%s logged %q", s.name, line)
			}
		}
	}
	return nil
}
