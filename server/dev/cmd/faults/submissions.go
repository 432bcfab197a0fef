package main

import (
	"bytes"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	mathrand "math/rand/v2"
	"mime/multipart"
	"net/http"
	"sync/atomic"
	"time"
)

const (
	pageEdgePixels = 200
	maxPageCount   = 3
	retryTimeout   = 2 * time.Minute
	// repeatInterval makes every fifth client act as if the acknowledgement had been lost.
	repeatInterval = 5
)

var (
	httpClient = &http.Client{Timeout: time.Minute}

	submissionCount, retryCount atomic.Int64
)

// submission is an upload or a change report. No two have the same content.
type submission struct {
	acknowledgement
	// pages is nil for a change report.
	pages [][]byte
	// contentDigest is what the agency must record: see standin.Submission.
	contentDigest string
}

type acknowledgement struct {
	ID             string
	ConfirmationNo string
}

type request struct {
	path, contentType, idempotencyKey string
	body                              []byte
}

// sendSubmission sends a new upload or report until a server acknowledges it.
func (u *user) sendSubmission(ctx context.Context, c *cluster) error {
	number := submissionCount.Add(1)
	build := buildUpload
	if len(u.submissions)%2 == 1 {
		build = func(caseNumber string) (submission, request, error) { return buildReport(caseNumber, number) }
	}
	sent, post, err := build(u.caseNumber)
	if err != nil {
		return err
	}
	if sent.acknowledgement, err = u.postWithRetries(ctx, c, post); err != nil {
		return err
	}
	u.submissions = append(u.submissions, sent)
	if number%repeatInterval != 0 {
		return nil
	}
	repeated, err := u.postWithRetries(ctx, c, post)
	if err == nil && repeated != sent.acknowledgement {
		return fmt.Errorf("repeat of POST %s returned %v; expected %v", post.path, repeated, sent.acknowledgement)
	}
	return err
}

func buildUpload(caseNumber string) (submission, request, error) {
	var body bytes.Buffer
	var pages [][]byte
	form := multipart.NewWriter(&body)
	err := errors.Join(form.WriteField("caseNumber", caseNumber), form.WriteField("docType", "pay_stub"))
	for range 1 + mathrand.IntN(maxPageCount) {
		picture := image.NewGray(image.Rect(0, 0, pageEdgePixels, pageEdgePixels))
		_, _ = rand.Read(picture.Pix)
		part, partErr := form.CreateFormFile("pages", "page.jpg")
		var page bytes.Buffer
		err = errors.Join(err, partErr, jpeg.Encode(io.MultiWriter(part, &page), picture, nil))
		pages = append(pages, page.Bytes())
	}
	err = errors.Join(err, form.Close())
	return submission{pages: pages, contentDigest: computeDigest(bytes.Join(pages, nil))},
		request{path: "/uploads", contentType: form.FormDataContentType(), idempotencyKey: rand.Text(), body: body.Bytes()}, err
}

// buildReport sends a payload that is already normalized, so the agency must receive the same bytes.
func buildReport(caseNumber string, number int64) (submission, request, error) {
	payload := json.RawMessage(fmt.Sprintf(`{"number":"+1512%d"}`, 3_000_000+number))
	body, err := json.Marshal(jsonObject{"caseNumber": caseNumber, "category": "phone", "payload": payload})
	return submission{contentDigest: computeDigest(payload)},
		request{path: "/reports", contentType: "application/json", idempotencyKey: rand.Text(), body: body}, err
}

func computeDigest(content []byte) string { return fmt.Sprintf("%x", sha256.Sum256(content)) }

// postWithRetries retries a broken connection or a 503 on a random server. Any other failure, such as a 500, ends the run.
func (u *user) postWithRetries(ctx context.Context, c *cluster, post request) (result acknowledgement, err error) {
	var status int
	var body []byte
	err = waitUntil(ctx, retryTimeout, func(ctx context.Context) (err error) {
		status, body, err = u.postOnce(ctx, c.servers[mathrand.IntN(instanceCount)], post)
		if err == nil && status == http.StatusServiceUnavailable {
			err = fmt.Errorf("status %d: %s", status, body)
		}
		if err != nil {
			retryCount.Add(1)
		}
		return err
	})
	if err != nil {
		return result, fmt.Errorf("POST %s: %w", post.path, err)
	}
	if status != http.StatusCreated {
		return result, fmt.Errorf("POST %s: status %d: %s", post.path, status, body)
	}
	err = json.Unmarshal(body, &result)
	return result, err
}

func (u *user) postOnce(ctx context.Context, server *service, post request) (int, []byte, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodPost, server.apiURL+post.path, bytes.NewReader(post.body))
	if err != nil {
		return 0, nil, err
	}
	httpRequest.Header = http.Header{"Authorization": {"Bearer " + u.token}, "Content-Type": {post.contentType}, "Idempotency-Key": {post.idempotencyKey}}
	response, err := httpClient.Do(httpRequest)
	if err != nil {
		return 0, nil, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	return response.StatusCode, body, err
}
