// Package spreadsheet reads CSV and .xlsx files as people save them, and writes CSV.
package spreadsheet

import (
	"bytes"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"brewerycheck.org/server/internal/apperror"
)

const (
	maxFileBytes = 10 << 20
	maxRowCount  = 20_000
	// maxTitleRowCount is the number of non-empty rows that may precede the header.
	maxTitleRowCount = 50
)

var (
	// ErrUnreadable refuses a whole file. Its message names the cause.
	ErrUnreadable = apperror.New(apperror.KindRefused, "unreadable_file", "That file isn’t a CSV or .xlsx file. Save it as one of those and try again")
	// ErrNoHeader means that no row satisfied isHeader.
	ErrNoHeader = apperror.New(apperror.KindRefused, "missing_header", "We couldn’t find the header row")

	errFileTooLarge = apperror.ErrBodyTooLarge.WithMessage("That file is over 10 MB")
	errTooManyRows  = apperror.ErrBodyTooLarge.WithMessage("That file has over 20,000 rows")

	xlsxSignature = []byte("PK\x03\x04")
	// oleSignature starts an .xls file and a password-protected .xlsx file.
	oleSignature = []byte("\xD0\xCF\x11\xE0")
)

// Row is a row with at least one value. Number is the one that a spreadsheet program shows.
type Row struct {
	Number int
	Cells  []string
}

// Table is the rows under a header.
type Table struct {
	Header []string
	Rows   []Row
}

// ReadTable returns the table under the first row that satisfies isHeader.
func ReadTable(file io.Reader, isHeader func(cells []string) bool) (Table, error) {
	content, err := io.ReadAll(io.LimitReader(file, maxFileBytes+1))
	switch {
	case len(content) > maxFileBytes:
		return Table{}, errFileTooLarge
	case err != nil:
		return Table{}, fmt.Errorf("%w: %w", apperror.ErrBodyIncomplete, err)
	case bytes.HasPrefix(content, xlsxSignature):
		return readWorkbook(content, isHeader)
	case bytes.HasPrefix(content, oleSignature):
		return Table{}, ErrUnreadable.WithMessage("That is an older .xls file or has a password. Save it as .xlsx or CSV without a password")
	default:
		return readDelimitedText(content, isHeader)
	}
}

// tableBuilder collects the rows of one reading of a file.
type tableBuilder struct {
	isHeader      func(cells []string) bool
	table         Table
	titleRowCount int
}

func (b *tableBuilder) addRow(number int, rawCells []string) error {
	cells := make([]string, len(rawCells))
	for index, rawCell := range rawCells {
		cells[index] = CleanCell(unescapeFormula(rawCell))
	}
	switch {
	case !slices.ContainsFunc(cells, func(cell string) bool { return cell != "" }):
	case b.table.Header != nil:
		b.table.Rows = append(b.table.Rows, Row{Number: number, Cells: cells})
	case b.isHeader(cells):
		b.table.Header = cells
	default:
		b.titleRowCount++
	}

	if b.titleRowCount > maxTitleRowCount {
		return ErrNoHeader
	}
	if len(b.table.Rows) > maxRowCount {
		return errTooManyRows
	}
	return nil
}

func (b *tableBuilder) finishTable() (Table, error) {
	if b.table.Header == nil {
		return Table{}, ErrNoHeader
	}
	return b.table, nil
}

var invisibleCharacters = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u00a0", " ", "\u200b", "", "\ufeff", "", "\x00", "", "\x1a", "")

// CleanCell removes the padding and the invisible characters that pasting leaves in a cell.
func CleanCell(text string) string {
	return norm.NFC.String(strings.TrimSpace(invisibleCharacters.Replace(text)))
}
