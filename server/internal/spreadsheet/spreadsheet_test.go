package spreadsheet_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"brewerycheck.org/server/internal/spreadsheet"
)

func readTable(content string) (spreadsheet.Table, error) {
	return spreadsheet.ReadTable(strings.NewReader(content), func(cells []string) bool { return slices.Contains(cells, "Name") })
}

func TestReadTable_ReadsEachSeparatorAndLineEnding(t *testing.T) {
	for name, content := range map[string]string{
		"comma":            "Name,City\n\"Sotol, Inc.\", Marfa\n",
		"semicolon":        "Name;City\r\nSotol, Inc.;Marfa\r\n",
		"quoted semicolon": "\"Name\";\"City\"\r\n\"Sotol, Inc.\";\"Marfa\"",
		"tab":              "Name\tCity\rSotol, Inc.\tMarfa\r",
	} {
		table, err := readTable(content)

		require.NoError(t, err, name)
		assert.Equal(t, []spreadsheet.Row{{Number: 2, Cells: []string{"Sotol, Inc.", "Marfa"}}}, table.Rows, name)
	}
}

func TestReadTable_DecodesAnAccentThatEndsALongFile(t *testing.T) {
	for name, fileEncoding := range map[string]encoding.Encoding{
		"UTF-8":          unicode.UTF8,
		"UTF-8 with BOM": unicode.UTF8BOM,
		"Windows-1252":   charmap.Windows1252,
		"UTF-16LE":       unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		"UTF-16BE":       unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
	} {
		content, err := fileEncoding.NewEncoder().String("Name\n" + strings.Repeat("Sotol\n", 6000) + "Café")
		require.NoError(t, err)

		table, err := readTable(content)

		require.NoError(t, err, name)
		assert.Equal(t, []string{"Café"}, table.Rows[6000].Cells, name)
	}
}

func TestReadTable_NumbersRowsAsASpreadsheetProgramDoes(t *testing.T) {
	table, err := readTable("Member list,\n\nName,About\nSotol,\"Two\nlines\"\n,\nYaupon,One line\n")

	require.NoError(t, err)
	assert.Equal(t, []spreadsheet.Row{
		{Number: 4, Cells: []string{"Sotol", "Two\nlines"}},
		{Number: 6, Cells: []string{"Yaupon", "One line"}},
	}, table.Rows)
}

func TestReadTable_ReadsUnroundedNumbersFromTheSheetWithTheHeader(t *testing.T) {
	workbook := excelize.NewFile()
	_, err := workbook.NewSheet("Members")
	require.NoError(t, err)
	require.NoError(t, workbook.SetSheetRow("Members", "A3", &[]any{"Name", "Latitude"}))
	require.NoError(t, workbook.SetSheetRow("Members", "A5", &[]any{"Sotol", 30.30981}))
	twoDecimals, err := workbook.NewStyle(&excelize.Style{NumFmt: 2})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle("Members", "B5", "B5", twoDecimals))
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	table, err := readTable(content.String())

	require.NoError(t, err)
	assert.Equal(t, []spreadsheet.Row{{Number: 5, Cells: []string{"Sotol", "30.30981"}}}, table.Rows)
}

func TestReadTable_NamesTheCauseOfARefusal(t *testing.T) {
	for expectedMessage, content := range map[string]string{
		"over 10 MB":          strings.Repeat("a", 10<<20+1),
		"over 20,000 rows":    "Name\n" + strings.Repeat("Sotol\n", 20_001),
		"older .xls":          "\xD0\xCF\x11\xE0",
		"isn’t a CSV":         "PK\x03\x04damaged",
		"Row 3 has a stray":   "Name\nSotol\n\"Yaupon\nVerbena\n",
		"find the header row": "Sotol,Marfa\n",
	} {
		_, err := readTable(content)

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestEncodeCSV_EscapesFormulasButNotNumbers(t *testing.T) {
	content := spreadsheet.EncodeCSV([][]string{{"=1+1", "@SUM(A1)", " +1", "-2+3", "-97.74"}})

	assert.Equal(t, "\ufeff\"'=1+1\",\"'@SUM(A1)\",\"' +1\",\"'-2+3\",\"-97.74\"\r\n", string(content))
}

func TestEncodeCSV_IsReversedByReadTable(t *testing.T) {
	cells := []string{"=1+1", "'=quoted", "'Round Town", "12\" pretzel; mustard", "+1 512 555 0100"}

	table, err := readTable(string(spreadsheet.EncodeCSV([][]string{{"Name"}, cells})))

	require.NoError(t, err)
	assert.Equal(t, cells, table.Rows[0].Cells)
}
