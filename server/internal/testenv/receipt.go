package testenv

import (
	"bytes"
	"compress/zlib"
	"io"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"
)

var (
	pdfStringPattern = regexp.MustCompile(`(?s)\(((?:\\.|[^\\)])*)\) ?Tj`)
	pdfEscapePattern = regexp.MustCompile(`\\([\\()])`)
)

// ExtractReceiptText returns the lines of a one-page PDF that fpdf wrote with a UTF-8 font.
func ExtractReceiptText(t testing.TB, pdf []byte) string {
	t.Helper()
	_, firstStream, isFound := bytes.Cut(pdf, []byte("stream\n"))
	require.True(t, isFound, "PDF has no stream")
	reader, err := zlib.NewReader(bytes.NewReader(firstStream))
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	var lines []string
	for _, match := range pdfStringPattern.FindAllSubmatch(content, -1) {
		line, err := unicode.UTF16(unicode.BigEndian, unicode.IgnoreBOM).NewDecoder().Bytes(pdfEscapePattern.ReplaceAll(match[1], []byte("$1")))
		require.NoError(t, err)
		lines = append(lines, string(line))
	}
	return strings.Join(lines, "\n")
}
