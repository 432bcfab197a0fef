package upload

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image/jpeg"
)

const (
	maxLongEdgePixels = 2000
	// maxConcurrentDecodes bounds memory: decoding a progressive 2000 x 2000 page takes up to 80 MB.
	maxConcurrentDecodes = 2
)

// validatePages checks every header before it decodes any page, so most refusals cost no decoding.
func (s *Service) validatePages(ctx context.Context, pages [][]byte) error {
	for index, page := range pages {
		if err := validatePageHeader(page, index+1); err != nil {
			return err
		}
	}
	for index, page := range pages {
		if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
			return errors.Join(newServerBusyError(s.Clock), err)
		}
		_, err := jpeg.Decode(bytes.NewReader(page))
		s.decodeSlots.Release(1)
		if err != nil {
			return newPageError("corrupt_jpeg", index+1, "JPEG data is truncated or invalid")
		}
	}
	return nil
}

func validatePageHeader(page []byte, pageNumber int) error {
	if len(page) == 0 {
		return newPageError("empty_page", pageNumber, "size is 0 bytes")
	}
	if !bytes.HasPrefix(page, []byte{0xff, 0xd8, 0xff}) {
		return newPageError("not_jpeg", pageNumber, "JPEG signature is missing")
	}
	header, err := jpeg.DecodeConfig(bytes.NewReader(page))
	if err != nil || min(header.Width, header.Height) == 0 {
		return newPageError("corrupt_jpeg", pageNumber, "JPEG header is truncated or invalid")
	}
	if longEdge := max(header.Width, header.Height); longEdge > maxLongEdgePixels {
		return newPageError("page_dimensions_too_large", pageNumber, fmt.Sprintf("long edge %d exceeds %d pixels", longEdge, maxLongEdgePixels))
	}
	return nil
}
