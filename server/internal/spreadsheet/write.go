package spreadsheet

import (
	"bytes"
	"regexp"
	"strings"
)

var (
	// formulaPattern also matches text that is already escaped, so that escaping is reversible.
	formulaPattern = regexp.MustCompile(`^'*\s*[=+\-@]`)
	numberPattern  = regexp.MustCompile(`^-\d+(\.\d+)?$`)
)

// EncodeCSV returns UTF-8 with a byte-order mark, which Excel needs. No cell becomes a formula.
func EncodeCSV(rows [][]string) []byte {
	output := bytes.NewBufferString("\ufeff")
	for _, cells := range rows {
		// Every cell is quoted, or a program that splits on semicolons would find a formula inside one.
		quotedCells := make([]string, len(cells))
		for index, cell := range cells {
			quotedCells[index] = `"` + strings.ReplaceAll(escapeFormula(cell), `"`, `""`) + `"`
		}
		output.WriteString(strings.Join(quotedCells, ",") + "\r\n")
	}
	return output.Bytes()
}

func escapeFormula(cell string) string {
	if formulaPattern.MatchString(cell) && !numberPattern.MatchString(cell) {
		return "'" + cell
	}
	return cell
}

func unescapeFormula(cell string) string {
	if strings.HasPrefix(cell, "'") && formulaPattern.MatchString(cell) {
		return cell[1:]
	}
	return cell
}
