package spreadsheet

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"

	"github.com/xuri/excelize/v2"
)

const (
	maxUnzippedBytes = 200 << 20
	// maxColumnCount bounds the memory of a sheet with a stray value in a far column.
	maxColumnCount = 256
)

// readWorkbook reads the one sheet that has a header.
func readWorkbook(content []byte, isHeader func(cells []string) bool) (Table, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes})
	if err != nil {
		return Table{}, fmt.Errorf("%w: %w", ErrUnreadable, err)
	}
	defer workbook.Close()

	var found Table
	var foundSheet string
	for _, sheet := range workbook.GetSheetList() {
		table, err := readSheet(workbook, sheet, isHeader)
		switch {
		case errors.Is(err, ErrNoHeader):
		case err != nil:
			return Table{}, err
		case foundSheet != "":
			return Table{}, ErrUnreadable.WithMessage(fmt.Sprintf("The sheets “%s” and “%s” both hold a list. Keep one and try again", foundSheet, sheet))
		default:
			found, foundSheet = table, sheet
		}
	}
	if foundSheet == "" {
		return Table{}, ErrNoHeader
	}
	return found, nil
}

func readSheet(workbook *excelize.File, sheet string, isHeader func(cells []string) bool) (Table, error) {
	rows, err := workbook.Rows(sheet)
	if err != nil {
		return Table{}, fmt.Errorf("%w: %w", ErrUnreadable, err)
	}
	defer rows.Close()

	builder := tableBuilder{isHeader: isHeader}
	for rowNumber := 1; rows.Next(); rowNumber++ {
		// A number format would round a coordinate.
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return Table{}, fmt.Errorf("%w: %w", ErrUnreadable, err)
		}
		// A value beyond the header is a note in the margin, since a sheet's cells cannot shift.
		columnCount := min(len(cells), cmp.Or(len(builder.table.Header), maxColumnCount))
		if err := builder.addRow(rowNumber, cells[:columnCount]); err != nil {
			return Table{}, err
		}
	}
	if err := rows.Error(); err != nil {
		return Table{}, fmt.Errorf("%w: %w", ErrUnreadable, err)
	}
	return builder.finishTable()
}
