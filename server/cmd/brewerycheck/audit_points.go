package main

import "github.com/spf13/cobra"

func newAuditPointsCommand() *cobra.Command {
	return &cobra.Command{Use: "audit-points", Hidden: true}
}
