package main

import "github.com/spf13/cobra"

func newImportBreweriesCommand() *cobra.Command {
	return &cobra.Command{Use: "import-breweries", Hidden: true}
}
