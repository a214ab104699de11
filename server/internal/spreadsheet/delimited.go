package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode"

	"golang.org/x/net/html/charset"
)

var separators = []rune{',', ';', '\t', '|'}

// readDelimitedText uses the first separator that yields a header.
func readDelimitedText(content []byte, isHeader func(cells []string) bool) (Table, error) {
	text, err := decodeText(content)
	if err != nil {
		return Table{}, fmt.Errorf("%w: %w", ErrUnreadable, err)
	}
	for _, separator := range separators {
		table, err := parseDelimitedText(invisibleCharacters.Replace(text), separator, isHeader)
		if !errors.Is(err, ErrNoHeader) {
			return table, err
		}
	}
	return Table{}, ErrNoHeader
}

func decodeText(content []byte) (string, error) {
	// DetermineEncoding reads 1,024 bytes, so they start where the file stops being ASCII. It ignores
	// the last character, hence the newline.
	sample := bytes.TrimLeftFunc(content, func(character rune) bool { return character <= unicode.MaxASCII })
	encoding, _, _ := charset.DetermineEncoding(append(sample, '\n'), "")
	return encoding.NewDecoder().String(string(content))
}

func parseDelimitedText(text string, separator rune, isHeader func(cells []string) bool) (Table, error) {
	// LazyQuotes stays off: with it, an unclosed quote would swallow the rows below.
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = separator != '\t'

	builder := tableBuilder{isHeader: isHeader}
	lineBreaksInCells := 0
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return builder.finishTable()
		}
		if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
			if builder.table.Header == nil {
				continue
			}
			return Table{}, ErrUnreadable.WithMessage(fmt.Sprintf("Row %d has a stray or unclosed quotation mark", parseError.StartLine-lineBreaksInCells))
		}
		lineNumber, _ := reader.FieldPos(0)
		if err := builder.addRow(lineNumber-lineBreaksInCells, cells); err != nil {
			return Table{}, err
		}
		for _, cell := range cells {
			lineBreaksInCells += strings.Count(cell, "\n")
		}
	}
}
