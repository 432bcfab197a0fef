package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"gorm.io/gorm"

	"bluebonnetbenefits.org/server/internal/office"
)

func importOffices(ctx context.Context, arguments []string) error {
	if len(arguments) != 1 {
		return errUsage
	}
	file, err := os.Open(arguments[0])
	if err != nil {
		return err
	}
	defer file.Close()
	offices, err := office.ParseFile(file)
	if err != nil {
		return errors.Join(err, errors.New("import failed; the office directory is unchanged"))
	}
	return runWithDatabase(func(db *gorm.DB) error {
		previousCount, err := office.ReplaceOffices(ctx, db, offices)
		if err != nil {
			return fmt.Errorf("store offices: %w", err)
		}
		fmt.Printf("Imported %d offices, replacing %d.\n", len(offices), previousCount)
		return nil
	})
}
