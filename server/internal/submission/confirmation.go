package submission

import (
	"crypto/rand"
	"fmt"
	"math/big"

	"gorm.io/gorm"
)

const (
	// confirmationAlphabet omits 0, 1, I, L and O, which look alike, and U, which looks like V.
	confirmationAlphabet = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
	confirmationLength   = 8
)

func findUnusedConfirmationNo(tx *gorm.DB) (string, error) {
	for {
		confirmationNo, err := generateConfirmationNo()
		if err != nil {
			return "", err
		}
		var isUsed bool
		err = tx.Raw(`
			SELECT EXISTS (SELECT FROM uploads WHERE confirmation_no = ? AND confirmation_no <> '')
				OR EXISTS (SELECT FROM change_reports WHERE confirmation_no = ? AND confirmation_no <> '')`,
			confirmationNo, confirmationNo).Scan(&isUsed).Error
		if err != nil || !isUsed {
			return confirmationNo, err
		}
	}
}

// generateConfirmationNo returns a random number of the form 7K4M-92QD.
func generateConfirmationNo() (string, error) {
	characters := make([]byte, confirmationLength)
	for position := range characters {
		index, err := rand.Int(rand.Reader, big.NewInt(int64(len(confirmationAlphabet))))
		if err != nil {
			return "", err
		}
		characters[position] = confirmationAlphabet[index.Int64()]
	}
	return fmt.Sprintf("%s-%s", characters[:confirmationLength/2], characters[confirmationLength/2:]), nil
}
