package submission

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// DetachUser deletes the records of userID that the agency has. ApplyStates deletes the others after their delivery.
func (s *Store[M]) DetachUser(tx *gorm.DB, userID uuid.UUID) error {
	var models []M
	if err := tx.Clauses(lockRows).Where("user_id = ?", userID).Order("id").Find(&models).Error; err != nil {
		return err
	}
	var deliveredModels []M
	for _, model := range models {
		if model.GetRecord().AgencyStatus != "" {
			deliveredModels = append(deliveredModels, model)
		}
	}
	return s.deleteModels(tx, deliveredModels)
}

func (s *Store[M]) deleteModels(tx *gorm.DB, models []M) error {
	if len(models) == 0 {
		return nil
	}
	if err := tx.Delete(&models).Error; err != nil || s.kind.AfterDelete == nil {
		return err
	}
	return s.kind.AfterDelete(tx, models)
}
