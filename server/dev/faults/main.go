// Command faults crashes the services under a mixed load and checks that nothing was lost or doubled.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"time"

	"brewerycheck.org/server/dev/cluster"
	"brewerycheck.org/server/dev/dataset"
)

const (
	outageDuration   = 2 * time.Second
	recoveryDuration = 3 * time.Second
)

type drill struct {
	*cluster.Deployment
	instances    []*cluster.Process
	acknowledged acknowledgements
}

func main() {
	if err := runDrill(context.Background()); err != nil {
		fmt.Fprintln(os.Stderr, "FAILED:", err)
		os.Exit(1)
	}
}

func runDrill(ctx context.Context) error {
	services, err := cluster.Start()
	if err != nil {
		return err
	}
	defer services.Stop()
	d := &drill{}
	if d.Deployment, err = services.CreateDeployment(ctx, "faults", dataset.Size{BreweryCount: 300, UserCount: 2000, CollectorCount: 10}); err != nil {
		return err
	}
	for range 2 {
		instance, err := d.StartInstance()
		if err != nil {
			return err
		}
		d.instances = append(d.instances, instance)
	}

	stopLoad, err := d.startLoad(ctx)
	if err != nil {
		return err
	}
	faultError := errors.Join(
		d.crashAndRestart("a server instance", d.instances[0]),
		d.crashAndRestart("PostgreSQL", services.Postgres),
		d.crashAndRestart("Redis", services.Redis),
	)
	time.Sleep(recoveryDuration)
	if err := errors.Join(faultError, stopLoad()); err != nil {
		return err
	}
	d.acknowledged.printTotals()
	return d.runChecks(ctx)
}

func (d *drill) crashAndRestart(name string, process *cluster.Process) error {
	time.Sleep(recoveryDuration)
	process.Kill()
	countBefore := d.acknowledged.countOperations()
	time.Sleep(outageDuration)
	fmt.Printf("Killed %s for %s: %d operations were acknowledged meanwhile\n", name, outageDuration, d.acknowledged.countOperations()-countBefore)
	return process.Start()
}
