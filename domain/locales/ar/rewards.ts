export const rewards = {}

export const rewardsErrors = {}
